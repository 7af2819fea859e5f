const { paths } = require('../app/tsconfig.json').compilerOptions;

const appFolders = Object.keys(paths).map((alias) => alias.slice(1, -2));

module.exports = {
  ...require('../jest.node'),
  displayName: 'sync',
  roots: ['<rootDir>/sync', '<rootDir>/upgrade'],
  moduleNameMapper: { [`^@(${appFolders.join('|')})/(.*)`]: '<rootDir>/../app/src/$1/$2' },
};
