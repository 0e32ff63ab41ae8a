const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const mobile = (...folders) => folders.map((folder) => `apps/mobile/${folder}`);
const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

const oneWay = 'Imports run one way: app → components → hooks → lib → core, and functions → core.';
const zones = [
  { target: ['apps', 'packages', 'functions'], from: ['dev', 'test'], message: 'dev/ and test/ never ship.' },
  { target: 'packages', from: ['apps', 'functions'], message: oneWay },
  { target: 'functions', from: 'apps', message: oneWay },
  { target: 'apps', from: 'functions', message: oneWay },
  { target: mobile('components'), from: mobile('app'), message: oneWay },
  { target: mobile('hooks'), from: mobile('app', 'components'), message: oneWay },
  { target: mobile('lib', 'store'), from: mobile('app', 'components', 'hooks'), message: oneWay },
  { target: 'dev/**/!(*.test).{ts,tsx}', from: 'test', message: 'Only tests import test/.' },
];

const notInHermes = 'Hermes, the JavaScript engine on phones, lacks this.';
const useZones = "This goes wrong on phones. Use core's shared/zones.";
const timezonePlugin = { group: ['dayjs/plugin/timezone*', 'dayjs/esm/plugin/timezone*'], message: useZones };

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'functions/lib',
    'dev/functions/lib',
    'playwright-report',
    'test-results',
  ]),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/test/tsconfig.json` } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // These parse every imported package, to find what TypeScript already reports.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}', 'packages/core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [timezonePlugin] }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: `${notInHermes} Use expo-crypto.` },
        { name: '__DEV__', message: 'What differs in development is handed in by the dev entry.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: useZones },
        { property: 'toSorted', message: notInHermes },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: notInHermes })),
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: notInHermes,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='notation'][value.value='compact']", message: notInHermes },
      ],
    },
  },
  {
    files: mobile('app/**', 'components/**'),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            timezonePlugin,
            { regex: '^firebase/', message: 'Screens read and write only through hooks.' },
          ],
        },
      ],
    },
  },
]);
