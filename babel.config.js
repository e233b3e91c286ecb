module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and formatjs ship syntax that the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
  env: {
    // Metro handles import() itself; Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
