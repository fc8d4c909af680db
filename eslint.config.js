const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory may import its own tier and later tiers. */
const IMPORT_TIERS = [
  ['dev'],
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['storage', 'services'],
  ['lib'],
  ['constants'],
];
const PRODUCTION_DIRECTORIES = IMPORT_TIERS.slice(1).flat();
const ENTRY_FILES = ['index.ts', 'registerApp.tsx', 'AppRoot.tsx'];
const PRODUCTION_FILES = [...PRODUCTION_DIRECTORIES.map((name) => `${name}/**`), ...ENTRY_FILES];

const importZones = IMPORT_TIERS.slice(1).map((directories, index) => ({
  target: directories,
  from: [...IMPORT_TIERS.slice(0, index + 1).flat(), '__tests__', 'e2e', 'bench'],
  message: 'Imports run app > components > hooks > store > storage, services > lib > constants.',
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'formatToParts' },
].map((restriction) => ({
  ...restriction,
  message: 'Hermes lacks this on at least one platform.',
}));

const RESTRICTED_IMPORTS = [
  { name: '@expo/vector-icons', message: 'Use components/ui/Icon; the barrel adds every font.' },
  { name: '@expo-google-fonts/nunito', message: 'Import single weights by subpath.' },
  { name: 'date-fns', message: 'Import single functions by subpath.' },
  { name: 'zustand/middleware', message: 'Persist through storage/.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Native layers draw above the Lock Screen. Use components/ui/Sheet.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...PRODUCTION_FILES, 'dev/**'],
    ignores: ['**/*.js'],
    rules: {
      'no-empty': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: ENTRY_FILES, from: 'dev' }] },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'fetch',
        'XMLHttpRequest',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser branches belong in dev/.',
        },
        {
          selector:
            'ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name="Text"][local.name="Text"]',
          message: 'Use components/ui/AppText.',
        },
      ],
    },
  },
  {
    files: ['lib/**', 'storage/**', 'store/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORTS,
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native)',
              message: 'lib/, storage/ and store/ run on plain JavaScript. Use a service.',
            },
          ],
        },
      ],
    },
  },
]);
