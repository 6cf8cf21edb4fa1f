const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Without this, edits outside dev/ do not refresh the preview.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
