const forbidImports = (files, group, message) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ group, message, allowTypeImports: true }] },
    ],
  },
});

/** The app's folders, the lowest first. Each may import only from those before it. */
const APP_LAYERS = [
  'utils',
  'theme',
  'services',
  'errors',
  'clock',
  'i18n',
  'observations',
  'text',
  'api',
  'db',
  'sync',
  'reminders',
  'session',
  'store',
  'chart',
  'documents',
  'context',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  from: `./app/src/${layer}`,
  target: APP_LAYERS.slice(0, index + 1).map((lower) => `./app/src/${lower}`),
  // A screen needs the types of the routes.
  except: ['./routes.ts'],
  message: 'See APP_LAYERS in .eslintrc.js.',
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'dist', 'coverage', 'app/android', 'app/ios', 'app/vendor'],
  settings: {
    'import/resolver': { typescript: { project: `${__dirname}/app/tsconfig.json` } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    curly: ['error', 'all'],
    'no-empty': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          { target: './domain', from: ['./app', './server', './dev'] },
          { target: './app', from: ['./server', './dev'] },
          { target: './server', from: ['./app', './dev'] },
          ...layerZones,
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.js'],
      parserOptions: { babelOptions: { configFile: `${__dirname}/app/babel.config.js` } },
      rules: { '@typescript-eslint/no-explicit-any': 'off' },
    },
    { files: ['*.test.*'], rules: { 'jest/expect-expect': 'error' } },
    forbidImports(
      ['app/src/screens/**', 'app/src/components/**'],
      ['@db/*', '!@db/localLabour', '@api/services/*', 'axios'],
      'Screens reach data through hooks.',
    ),
    forbidImports(
      ['app/src/chart/**', 'app/src/documents/**'],
      ['@api/*', '@db/*', '@sync/*', '@reminders/*', '@session/*', '@store/*'],
      'Charts and documents are drawn from the data that they are given.',
    ),
    forbidImports(
      ['app/src/clock/**', 'app/src/db/**', 'app/src/sync/**', 'app/src/session/**'],
      ['react', 'react-native'],
      'Storage, sync and the session run without React.',
    ),
  ],
};
