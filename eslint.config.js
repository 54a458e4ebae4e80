const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/test/**', 'e2e/**', 'reference/**'];

/** Imports point one way; `banned` lists what the files may not reach for. */
const layer = (files, banned, message) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: 'lucide-react-native', message: 'Import icons one by one.', allowTypeImports: true }],
        patterns: [{ group: banned, message }],
      },
    ],
  },
});

module.exports = defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/generated/',
      '**/.expo/',
      'app/{ios,android}/',
      'data/',
      'e2e/results/',
      '**/uniwind-env.d.ts',
    ],
  },
  expo,
  {
    // The type checker and the test runners resolve imports; these rules would parse every dependency again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: TESTS,
    languageOptions: {
      globals: Object.fromEntries(
        ['jest', 'describe', 'test', 'expect', 'beforeEach', 'afterEach'].map((name) => [name, 'readonly']),
      ),
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright's fixtures call a function named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  layer(['core/src/**'], ['react*', 'expo*', 'node:*', 'bun', 'bun:*', '@metabolic/*'], 'Core is pure.'),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['{core,app}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'localeCompare', message: 'Slow on Hermes: use core/src/lookup/order.ts.' },
      ],
    },
  },
  layer(['app/src/**'], ['axios', 'react-native-mmkv'], 'Go through services/ or lib/.'),
  layer(['app/src/{components,layouts,hooks,contexts}/**'], ['@/screens/*'], 'Shared parts know no screen.'),
  layer(
    ['app/src/{lib,services}/**'],
    ['@/screens/*', '@/components/*', '@/layouts/*', '@/hooks/*', '@/contexts/*', '@/navigation/*'],
    'lib/ and services/ know no user interface.',
  ),
  layer(['server/src/routes/**'], ['drizzle-orm', '**/db/schema*'], 'Queries belong in services.'),
  layer(['server/src/services/**'], ['**/routes/*', 'hono', 'hono/*'], 'Services know no HTTP.'),
  layer(['server/src/db/**'], ['**/routes/*', '**/services/*'], 'The database layer knows no service.'),
);
