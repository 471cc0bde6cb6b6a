const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Matches every path inside a directory of the project root. */
function matchDirectory(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro can serve any file that it indexes, and the app needs nothing from these directories.
  resolver: { blockList: ['server', 'test-results'].map(matchDirectory) },
});
