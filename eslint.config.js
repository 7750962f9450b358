const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/__tests__/**'];

/** Imports point one way: app → components → lib. Product code never imports dev, test or server code. */
function forbidImports(files, directories) {
  const group = ['dev', 'test', 'server', ...directories].flatMap((name) => [`@/${name}/*`, `./${name}/*`]);
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: [...group, '../*', 'maplibre-gl'] }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'lib/api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, groups: ['builtin', 'external', 'internal'] }],
      // The type checker covers these, at a fraction of the cost.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Jest hoists mock factories above imports, so they load modules with require().
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(['index.ts', 'AppRoot.tsx', 'createDeviceServices.ts', 'app/**'], []),
  forbidImports(['components/**'], ['app']),
  forbidImports(['lib/**'], ['app', 'components']),
]);
