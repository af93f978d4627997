const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** The dev entries are projects of their own, so Metro must also watch the repository root. */
function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
}

module.exports = { createMetroConfig };
