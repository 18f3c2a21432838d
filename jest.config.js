module.exports = {
  projects: [
    { displayName: 'core', testMatch: ['<rootDir>/core/src/**/*.test.ts'] },
    '<rootDir>/mobile',
  ],
};
