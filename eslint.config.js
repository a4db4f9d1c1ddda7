const { builtinModules } = require('node:module');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const DEV_IMPORTS = { regex: '^@wellmet/dev|/dev/', message: 'Product code must not import dev/.' };
const NODE_IMPORTS = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'Node modules do not exist on the phone.',
};
const PACKAGE_ROOT_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|@fortawesome/free-brands-svg-icons)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles everything that the package root exports.',
};
const NATIVE_IMPORTS = {
  regex: '^(react|expo|firebase|@react-|@expo)',
  allowImportNames: ['ComponentType'],
  message: 'This layer must not import React, native modules or Firebase.',
};
const APP_IMPORTS = { regex: '^\\..*/app/', message: 'This layer must not import src/app.' };
const PLATFORM_IMPORTS = {
  regex: '^\\..*/platform/',
  message: 'Use the interface in client/services; only an entry point imports src/platform.',
};
const WORKFLOW_IMPORTS = {
  regex: '/client/(?!services/)',
  message: 'An adapter imports only client/services.',
};

function restrictImports(patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] };
}

function restrictPhoneImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: restrictImports([NODE_IMPORTS, PACKAGE_ROOT_IMPORTS, ...patterns]),
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'screenshots']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/**', 'packages/**'], rules: restrictImports([]) },
  restrictPhoneImports('packages/core', [NATIVE_IMPORTS]),
  restrictPhoneImports('apps/mobile/src/client', [NATIVE_IMPORTS, APP_IMPORTS, PLATFORM_IMPORTS]),
  restrictPhoneImports('apps/mobile/src/app', [PLATFORM_IMPORTS]),
  restrictPhoneImports('apps/mobile/src/platform', [APP_IMPORTS, WORKFLOW_IMPORTS]),
  {
    files: ['apps/mobile/src/**', 'packages/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      // Hermes provides none of these; __DEV__ would select behaviour outside an entry point.
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'window', 'document', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/app/**'],
    ignores: ['apps/mobile/src/app/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Colour literals belong in src/app/theme.',
        },
      ],
    },
  },
]);
