const { nodeProject } = require('./test/support/nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/system/**/*.test.ts'],
  testTimeout: 120_000,
  maxWorkers: 2,
};
