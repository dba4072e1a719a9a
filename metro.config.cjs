const { getDefaultConfig } = require('expo/metro-config');

const configuration = getDefaultConfig(__dirname);

// Expo's own module transform adds a getter for each export and helpers to each module. Babel's,
// which Jest also uses, gives less bytecode.
configuration.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Without `module`, the CommonJS build of the zod resolver adds a second copy of react-hook-form.
configuration.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = configuration;
