const transform = { '\\.ts$': ['babel-jest', { rootMode: 'upward' }] };

module.exports = {
  // Contended transactions wait for the lock timeout of the emulator before they retry.
  testTimeout: 120_000,
  projects: [
    { displayName: 'rules', transform, testMatch: ['<rootDir>/rules-tests/**/*.test.ts'] },
    { displayName: 'backend', transform, testMatch: ['<rootDir>/src/**/*.test.ts'] },
  ],
};
