module.exports = {
  // Screens load on first use, so without a cache a test also waits for their compilation.
  testTimeout: 240_000,
  // The heap of a process grows with each screen test file that it runs.
  workerIdleMemoryLimit: '1GB',
  projects: [
    { displayName: 'core', testMatch: ['<rootDir>/core/src/**/*.test.ts'] },
    { displayName: 'dev', testMatch: ['<rootDir>/dev/**/*.test.ts'] },
    { displayName: 'benchmarks', testMatch: ['<rootDir>/benchmarks/**/*.test.ts'] },
    '<rootDir>/animation',
    '<rootDir>/mobile',
  ],
};
