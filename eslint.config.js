const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const compiles = require('./scripts/lib/compilerRule');

/** Each folder imports only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'lib',
  'domain',
  'constants',
  'types',
];
const OUTSIDE_THE_APP = [
  'server',
  'scripts',
  'e2e',
  'testing',
  'content/pipeline',
  'content/checks',
];
const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'testing/**', 'e2e/**'];

/** @type {(target: string, from: string[]) => { target: string, from: string[] }} */
const zone = (target, from) => ({
  target: `./${target}`,
  from: from.map((folder) => `./${folder}`),
});
const aboveDomain = LAYERS.slice(0, LAYERS.indexOf('domain'));

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '.cache',
      '**/.expo',
      'content/bundled',
      'test-results',
      'playwright-report',
    ],
  },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 250],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((layer, i) => zone(layer, [...LAYERS.slice(0, i), ...OUTSIDE_THE_APP])),
            zone('server', [...aboveDomain, 'constants', 'content', 'scripts']),
            zone('content', [...aboveDomain, 'server', 'scripts']),
            { ...zone('components/ui', ['components']), except: ['./ui'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components,hooks,store,services,lib}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { royaume: { rules: { compiles } } },
    rules: { 'royaume/compiles': 'error' },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', '@react-native*', 'zustand', 'node:*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
]);
