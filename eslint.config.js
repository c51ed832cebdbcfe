const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const i18nextPlugin = require('eslint-plugin-i18next');
const { importX } = require('eslint-plugin-import-x');
const { importZones } = require('./dev/eslint/importZones');
const {
  missingGlobals,
  missingProperties,
  nativeModalImports,
  reactImports,
  restrictedSyntax,
} = require('./dev/eslint/restrictions');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

module.exports = [
  {
    ignores: ['android/', 'ios/', 'server/', '**/build/', '**/*.generated.ts'],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      'no-void': 'off',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      'i18next/no-literal-string': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-default-export': 'error',
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...missingGlobals],
      'no-restricted-imports': ['error', { paths: nativeModalImports }],
      'no-restricted-properties': ['error', ...missingProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/{domain,db,documents,workflows}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: reactImports }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
    },
  },
];
