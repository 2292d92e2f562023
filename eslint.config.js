const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

// What each folder of src/ may import besides itself. Data flows screens → hooks → sync → store → engine.
const shared = ['types', 'utils'];
const presentation = ['engine', 'config', 'i18n', ...shared];
const mayImport = {
  types: [],
  utils: ['types'],
  config: ['types'],
  engine: shared,
  csv: ['engine', ...shared],
  i18n: ['engine', 'csv', 'services', ...shared],
  services: ['config', ...shared],
  store: ['services', 'csv', 'engine', ...shared],
  sync: ['store', 'services', 'engine', ...shared],
  context: ['sync', 'store', 'services', ...presentation],
  hooks: ['context', 'sync', 'store', 'services', 'csv', ...presentation],
  components: ['csv', ...presentation],
  screens: ['components', 'hooks', 'csv', ...presentation],
  navigation: ['screens', 'components', 'hooks', ...presentation],
};

const zones = [
  ...Object.entries(mayImport).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: './src',
    except: [folder, ...allowed].map((name) => `./${name}`),
  })),
  {
    target: Object.keys(mayImport)
      .filter((folder) => folder !== 'services')
      .map((folder) => `./src/${folder}`),
    from: ['./src/services/firebase', './src/services/device'],
    message: 'Use the interface. Only an entry point picks an implementation.',
  },
  {
    target: ['./src', './App.tsx', './index.ts', './functions/src', './scripts'],
    from: ['./dev', './test'],
    message: 'The release works with dev/ and test/ deleted.',
  },
];

const firebase = { regex: '^@?firebase(/|$)', message: 'Only src/services/firebase talks to Firebase.' };
const react = { regex: '^(@?react|@?expo)', message: 'This layer runs without React or a device.' };
const barrels = {
  regex: '^(lodash|date-fns|@expo/vector-icons)$',
  message: 'Import the single module, since Metro bundles whatever is imported.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'functions/lib', 'test-results', 'playwright-report']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['{src,dev,scripts,functions/src}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**', 'App.tsx'], ignores: ['src/services/firebase/**'], rules: forbid(firebase, barrels) },
  { files: ['src/{engine,store,sync,csv}/**'], rules: forbid(firebase, barrels, react) },
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The engine has no clock.' },
        { object: 'Math', property: 'random', message: 'The engine has no randomness.' },
      ],
    },
  },
  {
    files: ['test/**'],
    // Playwright's fixtures call a function named `use`, and Jest's mock factories call `require`.
    rules: { 'react-hooks/rules-of-hooks': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
]);
