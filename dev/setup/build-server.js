// Compiles the package into dist/. It runs at every install, so checking types is left to `npm test`.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { devDependencies } = require('../../package.json');

process.chdir(path.join(__dirname, '../..'));
fs.rmSync('dist', { recursive: true, force: true });
// Fetches the compiler where it is not installed, as in a fresh clone or with --omit=dev.
execSync(
  `npm exec --yes --no-global --package typescript@${devDependencies.typescript} -- tsc -p tsconfig.build.json`,
  { stdio: 'inherit' },
);
fs.cpSync('server', 'dist/server', {
  recursive: true,
  filter: file => !file.endsWith('.ts'),
});
fs.chmodSync('dist/server/cli/main.js', 0o755);
