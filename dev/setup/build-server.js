// Compiles the package into dist/. It runs at every install, so checking types is left to `npm test`.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

process.chdir(path.join(__dirname, '../..'));
fs.rmSync('dist', { recursive: true, force: true });
execFileSync(
  process.execPath,
  [require.resolve('typescript/bin/tsc'), '-p', 'tsconfig.build.json'],
  { stdio: 'inherit' },
);
fs.cpSync('server', 'dist/server', {
  recursive: true,
  filter: file => !file.endsWith('.ts'),
});
fs.chmodSync('dist/server/cli/main.js', 0o755);
