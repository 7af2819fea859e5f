module.exports = {
  bracketSameLine: true,
  singleQuote: true,
  trailingComma: 'all',
  printWidth: 100,
};
