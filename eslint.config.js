const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const UI_LAYERS = ['Screens', 'Routes', 'Components', 'Hooks'];
const DATA_LAYERS = ['Sync', 'Database', 'Api'];
const PURE_LAYERS = ['Scheduling', 'Import', 'Reports'];
const REACT_PACKAGES = ['react', 'react-*', '@react-*/**', 'expo', 'expo-*'];

/** Forbids `directories` to import `forbiddenLayers`, `forbiddenPackages` and non-app code. */
function restrictImports(directories, forbiddenLayers, forbiddenPackages = []) {
  const layerPatterns = forbiddenLayers.flatMap((layer) => [`@${layer}/**`, `../**/${layer}/**`]);
  const patterns = [
    {
      group: ['../**/dev/**', '../**/desktop/**', '../**/test/**', '@test/**'],
      message: 'An entry point hands in everything from desktop/, dev/ and test/.',
    },
    {
      group: [...layerPatterns, ...forbiddenPackages],
      message: 'Imports point one way: Screens → Stores → Sync, Database, Api → pure → Types.',
    },
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
    },
  ];
  return {
    files: directories.map((directory) => `app/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', '**/*.generated.ts', 'playwright-report/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['Screens', 'Routes'], DATA_LAYERS),
  restrictImports(['Components', 'Hooks', 'Contexts', 'Locales'], ['Screens', ...DATA_LAYERS]),
  restrictImports(['Services'], ['Screens', 'Routes']),
  restrictImports(['Stores'], UI_LAYERS),
  restrictImports(DATA_LAYERS, [...UI_LAYERS, 'Stores'], REACT_PACKAGES),
  restrictImports(PURE_LAYERS, [...UI_LAYERS, 'Stores', ...DATA_LAYERS], REACT_PACKAGES),
  restrictImports(
    ['Types', 'Constants', 'Utils'],
    [...UI_LAYERS, 'Stores', ...DATA_LAYERS, ...PURE_LAYERS],
    REACT_PACKAGES,
  ),
  prettierConfig,
]);
