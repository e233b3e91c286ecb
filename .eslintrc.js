// A server subject imports only from the rows after its own.
const serverRows = [
  ['app.ts', 'cli'],
  ['support'],
  ['callbacks'],
  ['surveys', 'offers', 'payouts', 'bonuses', 'compete', 'chat'],
  ['ledger', 'accounts', 'partners'],
  ['libs'],
];

const serverZones = serverRows.slice(1).flatMap((row, index) =>
  row.map(subject => ({
    target: `./server/${subject}`,
    from: serverRows
      .slice(0, index + 2)
      .flat()
      .filter(other => other !== subject)
      .map(other => `./server/${other}`),
    message: 'A subject imports only from the rows below its own.',
  })),
);

const unshipped = ['./dev', './test', './bench'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/dist', '/.cache', '/android', '/ios'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './index.js', from: unshipped },
          { target: './src', from: ['./server', ...unshipped] },
          {
            target: ['./src/components', './src/libs', './src/services'],
            from: './src/screens',
          },
          { target: './server', from: ['./src', ...unshipped] },
          { target: './contract', from: ['./src', './server', ...unshipped] },
          ...serverZones,
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest' } },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['{src,server,contract,dev,bench}/**/*.{ts,tsx}'],
      // The rule misses that Suite[] and Scene[] already type these files' functions.
      excludedFiles: ['*.bench.ts', '*.scenes.ts'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['{src,server,contract}/**'],
      rules: { 'no-console': 'error', 'no-alert': 'error' },
    },
    {
      files: ['src/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'react-native/no-color-literals': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXElement[openingElement.name.name!="Label"] > JSXExpressionContainer > Literal',
            message:
              'A browser forgives text outside a Label; a phone does not.',
          },
        ],
      },
    },
    {
      files: ['contract/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': ['error', { patterns: ['react*', '@react*'] }],
      },
    },
    { files: ['{server,dev,test,bench}/**'], env: { node: true } },
  ],
};
