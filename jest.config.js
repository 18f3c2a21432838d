const nodeProject = require('./jest.nodeProject');

const NODE_WORKSPACES = ['core', 'animation', 'dev', 'benchmarks'];

module.exports = {
  // Screens load on first use, so without a cache a test also waits for their compilation.
  testTimeout: 240_000,
  // The heap of a process grows with each screen test file that it runs.
  workerIdleMemoryLimit: '1GB',
  projects: [
    ...NODE_WORKSPACES.map(name => ({
      ...nodeProject,
      displayName: name,
      testMatch: [`<rootDir>/${name}/**/*.test.ts`],
    })),
    '<rootDir>/mobile',
  ],
};
