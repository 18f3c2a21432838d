module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'core', testMatch: ['<rootDir>/core/src/**/*.test.ts'] },
    { displayName: 'dev', testMatch: ['<rootDir>/dev/**/*.test.ts'] },
    { displayName: 'benchmarks', testMatch: ['<rootDir>/benchmarks/**/*.test.ts'] },
    '<rootDir>/animation',
    '<rootDir>/mobile',
  ],
};
