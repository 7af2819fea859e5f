module.exports = { ...require('../jest.node'), displayName: 'domain' };
