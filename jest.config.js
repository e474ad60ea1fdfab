const { createAppProject } = require('./test/support/app/createAppProject');
const { nodeProject } = require('./test/support/nodeProject');

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'node', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
