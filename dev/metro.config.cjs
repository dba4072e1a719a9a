const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfiguration = require('../metro.config.cjs');

const configuration = getDefaultConfig(__dirname);

// The app's code and node_modules lie above this project's directory.
configuration.watchFolders = [path.resolve(__dirname, '..')];

// The same modules and the same transform as a release, so that the tests cover them.
configuration.transformer.getTransformOptions =
  releaseConfiguration.transformer.getTransformOptions;
configuration.resolver.resolverMainFields = releaseConfiguration.resolver.resolverMainFields;

module.exports = configuration;
