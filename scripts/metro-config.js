const { getDefaultConfig } = require('expo/metro-config');

/** The configuration that the phone bundles and the preview share. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // With inline requires a module is evaluated at its first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
