const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the API address, so cached modules are valid for one address only.
  cacheVersion: `api-url:${process.env.TILLSIGHT_API_URL ?? ''}`,
  resolver: { blockList: /[/\\]\.venv[/\\]/ },
});
