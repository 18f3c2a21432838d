const nodeProject = require('../jest.nodeProject');

module.exports = {
  // Contended transactions wait for the lock timeout of the emulator before they retry.
  testTimeout: 120_000,
  // A test waits for the emulator much of the time, so the count does not follow the number of cores.
  maxWorkers: 3,
  projects: [
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/rules-tests/**/*.test.ts'] },
    { ...nodeProject, displayName: 'backend', testMatch: ['<rootDir>/src/**/*.test.ts'] },
  ],
};
