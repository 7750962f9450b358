const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the production and dev entries share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    new RegExp(`^${__dirname}/(server|screenshots|test-results)/`),
  ];
  // Modules load on first use, which keeps the code of unopened screens out of the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
