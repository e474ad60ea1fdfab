const { nodeProject } = require('./test/support/nodeProject');

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    {
      ...nodeProject,
      displayName: 'system',
      testMatch: ['<rootDir>/test/system/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/system/(app|workspace)/'],
    },
    // Jest runs this project's globalSetup, which starts the preview, only if one of its tests is selected.
    {
      ...nodeProject,
      displayName: 'preview',
      testMatch: ['<rootDir>/test/system/{app,workspace}/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/browser/globalSetup.ts',
      globalTeardown: '<rootDir>/test/support/browser/globalTeardown.ts',
    },
  ],
};
