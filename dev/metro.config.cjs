const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootDirectory = path.resolve(__dirname, '..');
const configuration = getDefaultConfig(__dirname);

// The app's code and node_modules lie above this project's directory.
configuration.watchFolders = [rootDirectory];

module.exports = configuration;
