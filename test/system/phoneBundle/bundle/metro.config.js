const path = require('node:path');

const appConfig = require('../../../../metro.config');

/** The two packages whose native halves cannot run on Node. Everything else resolves as in the app. */
const DOUBLES = {
  'react-native': path.join(__dirname, 'reactNative.ts'),
  'react-native-quick-crypto': path.join(__dirname, 'quickCrypto.ts'),
};

module.exports = {
  ...appConfig,
  resolver: {
    ...appConfig.resolver,
    resolveRequest: (context, moduleName, platform) =>
      appConfig.resolver.resolveRequest(context, DOUBLES[moduleName] ?? moduleName, platform),
  },
};
