module.exports = {
  projects: ['<rootDir>/*/jest.config.js'],
  testTimeout: 60_000,
};
