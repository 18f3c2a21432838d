/** Options for the projects that run in Node. Babel only strips the types and converts the modules. */
module.exports = {
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
    '\\.webp$': require.resolve('./jest.imageTransformer.js'),
  },
  transformIgnorePatterns: ['/node_modules/(?!@lobehub|quick-lru)'],
  // A global lookup is slow in Jest's sandbox, and the sampler reads these in inner loops.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number'],
};
