const { ES_MODULE_PACKAGES, nodeProject } = require('../nodeProject');

/** Dependencies that are published untranspiled. Each name is a prefix. */
const SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify',
  'standard-navigation',
];

/** Returns the Jest settings of the tests that run under jest-expo's preset for `platform`. */
function createAppProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: nodeProject.rootDir,
    testMatch: [
      '<rootDir>/test/{acceptance,screens,device}/**/*.test.{ts,tsx}',
      `!**/*.${platform === 'ios' ? 'android' : 'ios'}.test.*`,
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: nodeProject.moduleNameMapper,
    transformIgnorePatterns: [
      `/node_modules/(?!${[...SOURCE_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/app/mockLibraries.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/failOnConsoleOutput.ts'],
  };
}

module.exports = { createAppProject };
