// Metro in a workspace: the libraries and the shared rules are above this folder.
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readSetting } = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../../node_modules', '../shared'].map(folder =>
    path.join(__dirname, folder)
  ),
  // Without this, a cached file would keep the address of an earlier build.
  cacheVersion: `backend ${readSetting('API_BASE_URL')}`,
});
