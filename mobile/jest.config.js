const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  'lucide-react-native',
  '@?firebase',
  '@lobehub',
  '@notifee',
  '@dr.pogodin',
  'uuid',
  'immer',
  '@reduxjs',
  'react-redux',
  'standard-navigation',
  'p-timeout',
  'quick-lru',
];
const babelTransform = [
  'babel-jest',
  {
    rootMode: 'upward',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' },
  },
];

module.exports = {
  displayName: 'mobile',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
  // A global lookup is slow in Jest's sandbox, and React and the sampler make millions of them.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
};
