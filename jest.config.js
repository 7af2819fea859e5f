module.exports = {
  projects: ['<rootDir>/*/jest.config.js'],
  testTimeout: 60_000,
  // Screen tests grow a worker to 2 GB. Freeing that takes longer than the half second that Jest
  // allows a worker for its exit, and Jest then reports a leak.
  workerIdleMemoryLimit: '512MB',
};
