const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const root = path.resolve(__dirname, '../..');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: ['src', 'dev', 'assets', 'node_modules'].map((name) => path.join(root, name)),
};
