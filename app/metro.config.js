const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const apiUrl = process.env.LAHIRA_API_URL ?? '';

function requireApiUrl() {
  if (!apiUrl.startsWith('https://') || apiUrl.endsWith('/')) {
    throw new Error(
      "A release needs LAHIRA_API_URL: the server's https:// address, with no slash at the end.",
    );
  }
}

module.exports = mergeConfig(defaults, {
  // The domain workspace and most packages are above this folder.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel writes the address into the code, so code cached for another address is stale.
  cacheVersion: apiUrl,
  transformer: {
    // Metro calls this once for each bundle, and says here whether it is a release.
    getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev) {
        requireApiUrl();
      }
      return defaults.transformer.getTransformOptions(entryFiles, options, getDependenciesOf);
    },
  },
});
