import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** For each folder of src/, the folders it may import from. Imports run one way only. */
const LAYERS = {
  utils: [],
  constants: [],
  i18n: ['constants', 'utils'],
  rules: ['constants', 'utils'],
  'face-reader': ['utils'],
  services: ['rules', 'constants', 'i18n', 'utils'],
  stores: ['services', 'rules', 'constants', 'i18n', 'utils'],
  hooks: ['stores', 'services', 'rules', 'constants', 'i18n', 'utils'],
  components: ['hooks', 'stores', 'services', 'rules', 'constants', 'i18n', 'utils'],
};

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowed].map((folder) => `./${folder}`),
}));

export default [
  { ignores: ['.expo', 'android', 'ios', 'dist', 'generated', 'test-results'] },
  ...expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['src/**', 'App.js'], rules: { 'no-console': 'error' } },
  {
    files: ['src/rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', 'zustand*', '**/theme.js'] },
      ],
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', 'tests/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
