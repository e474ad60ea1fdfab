const { nodeProject } = require('./test/support/nodeProject');

module.exports = {
  testTimeout: 30_000,
  projects: [{ ...nodeProject, displayName: 'node', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] }],
};
