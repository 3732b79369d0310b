import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/tests/**', '**/*.test.js'];

// Hermes, the phones' JavaScript engine, lacks these or does them badly.
const MISSING_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'localeCompare', message: 'It is very slow on Android. Use rules/sorting.js.' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
];

/** Imports run one way: each folder names those that it must not import from. */
const LAYERS = {
  rules: ['server', 'app'],
  'server/routes': ['models', 'services'],
  'server/controllers': ['routes'],
  'server/services': ['routes', 'controllers'],
  'server/models': ['routes', 'controllers', 'services'],
  'app/src/components': ['screens', 'navigation'],
  'app/src/store': ['screens', 'navigation', 'components'],
  'app/src/services': ['screens', 'navigation', 'components', 'store'],
};

const layering = Object.entries(LAYERS).map(([folder, above]) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: `^(\\.\\./)+(${above.join('|')})/` }] }] },
}));

export default defineConfig([
  globalIgnores(['app/dist', 'app/android', 'app/ios', 'app/.expo', 'test-results', 'trucking-data']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' }, globals: globals.node },
    settings: {
      'import/resolver': { [`${import.meta.dirname}/scripts/importResolver.cjs`]: {} },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/**', 'rules/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_PHONES] },
  },
  {
    files: ['rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Rules are handed the time.',
        },
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Rules are handed the time.' },
      ],
    },
  },
  { files: ['app/tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'server/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ...layering,
]);
