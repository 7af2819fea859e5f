module.exports = { ...require('../jest.node'), displayName: 'server' };
