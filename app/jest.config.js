module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setUp.js'],
  setupFilesAfterEnv: ['./test/unmountAfterEach.js'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
  // These ship as ES modules or with Flow types.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@react-navigation|lucide-react-native|@noble|@sayem314|uuid))',
  ],
};
