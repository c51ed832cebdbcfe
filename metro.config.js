const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro's watcher crashes if a directory vanishes while it is being added,
    // as the temporary directories of Vite, Playwright and Python's tools do.
    blockList: /[/\\](\.vite(-temp)?|\.venv|\.\w+_cache|test-results)([/\\]|$)/,
  },
});
