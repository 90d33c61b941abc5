const { getDefaultConfig } = require('expo/metro-config');

/** With inline requires, a module is run when it is first used, and not while the app opens. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
