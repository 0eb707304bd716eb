const { getDefaultConfig } = require('expo/metro-config');

/** File types that metroTransformer.js turns into modules. */
const MODULE_EXTENSIONS = ['html', 'svg'];

/** The Metro configuration that the app and the dev entry share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { resolver, transformer } = config;

  transformer.babelTransformerPath = require.resolve('./metroTransformer');
  resolver.assetExts = resolver.assetExts.filter(
    (extension) => !MODULE_EXTENSIONS.includes(extension),
  );
  resolver.sourceExts.push(...MODULE_EXTENSIONS);
  resolver.blockList = [
    resolver.blockList,
    /server[\\/]target[\\/].*/,
    /dev[\\/]\.data[\\/].*/,
  ].flat();
  return config;
}

module.exports = { createMetroConfig };
