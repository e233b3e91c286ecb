// Plain JavaScript: it runs before any package is installed.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { packages: wanted } = require('../../package-lock.json');

const root = path.join(__dirname, '../..');
// npm writes this last of all, whoever ran it.
const record = path.join(root, 'node_modules/.package-lock.json');
const installed = fs.existsSync(record) ? require(record).packages : {};

const isStale = Object.entries(wanted).some(
  ([folder, { version, optional }]) =>
    folder && !optional && installed[folder]?.version !== version,
);
if (isStale) {
  execSync('npm ci --include=dev', { cwd: root, stdio: 'inherit' });
}
