module.exports = {
  displayName: 'animation',
  transform: {
    '\\.[jt]s$': ['babel-jest', { rootMode: 'upward' }],
    '\\.webp$': '<rootDir>/engine/testing/imageTransformer.js',
  },
  transformIgnorePatterns: ['/node_modules/(?!@lobehub|quick-lru)'],
};
