const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test)/|^\\./(dev|test)/',
  message: 'The phone app imports nothing from dev/ or test/.',
};

const PLATFORM_IMPORTS = {
  regex: '^(react$|@?react-native|@react-navigation|@?expo|@notifee)',
  message: 'importer/ and timetable/ import no React, React Native or Expo module.',
};

module.exports = defineConfig([
  globalIgnores(['android/', 'ios/', 'dist/', 'output/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'dev/**', 'test/**', '**/__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**', '**/__tests__/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-restricted-globals': ['error', { name: 'Buffer', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the regular expression v flag.' },
        {
          selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
          message: 'TextDecoder on Hermes decodes only UTF-8.',
        },
      ],
    },
  },
  {
    files: ['src/importer/**', 'src/timetable/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, PLATFORM_IMPORTS] }] },
  },
]);
