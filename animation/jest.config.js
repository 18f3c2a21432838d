module.exports = {
  displayName: 'animation',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
    '\\.webp$': '<rootDir>/engine/testing/imageTransformer.js',
  },
  transformIgnorePatterns: ['/node_modules/(?!@lobehub|quick-lru)'],
  // A global lookup is slow in Jest's sandbox, and the sampler reads these in its inner loops.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number'],
};
