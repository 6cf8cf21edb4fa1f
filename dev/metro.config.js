const path = require('node:path');

const { createMetroConfig } = require('../scripts/metro-config');

const config = createMetroConfig(__dirname);
// Without this, edits outside dev/ do not refresh the preview.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
