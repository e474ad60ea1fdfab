const path = require('node:path');

/** Dependencies that are published as ES modules only, and so need the Babel transform. */
const ES_MODULE_PACKAGES = ['uuid', 'p-limit', 'yocto-queue', '@noble', 'birpc'];

/** The Jest settings of tests that run on plain Node. */
const nodeProject = {
  rootDir: path.resolve(__dirname, '../..'),
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'web', isServer: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = { ES_MODULE_PACKAGES, nodeProject };
