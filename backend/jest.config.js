const transform = { '\\.ts$': ['babel-jest', { rootMode: 'upward' }] };

module.exports = {
  // Contended transactions wait for the lock timeout of the emulator before they retry.
  testTimeout: 120_000,
  // These tests mostly wait for the emulator, so the count does not follow the number of cores.
  maxWorkers: 3,
  projects: [
    { displayName: 'rules', transform, testMatch: ['<rootDir>/rules-tests/**/*.test.ts'] },
    { displayName: 'backend', transform, testMatch: ['<rootDir>/src/**/*.test.ts'] },
  ],
};
