// Plain JavaScript: it runs before any package is installed.
const { execSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '../..');
const stamp = path.join(root, 'node_modules/.installed-lockfile');
const wanted = createHash('sha256')
  .update(fs.readFileSync(path.join(root, 'package-lock.json')))
  .digest('hex');

if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== wanted) {
  execSync('npm ci --include=dev', { cwd: root, stdio: 'inherit' });
  fs.writeFileSync(stamp, wanted);
}
