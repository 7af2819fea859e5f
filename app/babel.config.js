const path = require('node:path');
const { paths } = require('./tsconfig.json').compilerOptions;

// tsconfig.json is the one list of folder aliases.
const alias = Object.fromEntries(
  Object.entries(paths).map(([name, [folder]]) => [
    path.dirname(name),
    path.resolve(__dirname, path.dirname(folder)),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias, extensions: ['.ts', '.tsx'] }],
    ['transform-inline-environment-variables', { include: ['LAHIRA_API_URL'] }],
  ],
};
