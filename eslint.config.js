const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TOOLING = ['**/dev/**', '**/test/**', '**/bench/**'];
const DEVICE_SERVICES = ['**/services/device', '**/services/device/**'];
const SCREENS = ['**/screens/**'];
const VIEWS = [...SCREENS, '**/components/**', '**/hooks/**', '**/navigation/**'];
const FRAMEWORKS = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', 'zustand'];

/** Returns a config that forbids `files` to import the modules matched by `group`. */
function restrictImports(files, group) {
  const message = 'Imports point one way: screens -> components, hooks -> stores -> lib.';
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'src/generated']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // The type check covers these rules, which otherwise parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['index.ts', 'src/**', 'modules/**', 'terminal/**'], rules: { 'no-console': 'error' } },
  restrictImports(['index.ts', 'modules/**', 'terminal/**'], TOOLING),
  restrictImports(['src/**'], [...TOOLING, ...DEVICE_SERVICES]),
  restrictImports(['src/components/**', 'src/hooks/**'], [...TOOLING, ...DEVICE_SERVICES, ...SCREENS]),
  restrictImports(['src/stores/**'], [...TOOLING, ...DEVICE_SERVICES, ...VIEWS]),
  restrictImports(
    ['src/lib/**'],
    [...TOOLING, ...VIEWS, ...FRAMEWORKS, '@/*', '**/stores/**', '**/services/**'],
  ),
]);
