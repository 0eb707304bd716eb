const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the app and the dev entry share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { resolver, transformer } = config;

  transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  resolver.assetExts = resolver.assetExts.filter((extension) => extension !== 'svg');
  resolver.sourceExts.push('svg');
  resolver.blockList = [
    resolver.blockList,
    /server[\\/]target[\\/].*/,
    /dev[\\/]\.data[\\/].*/,
  ].flat();
  return config;
}

module.exports = { createMetroConfig };
