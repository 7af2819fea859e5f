/** What the workspaces that run on Node share in their Jest set-up. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(@noble|jose|uuid)/)'],
};
