const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_MAX_MEGABYTES = 64;

/** Raises AsyncStorage's total size on Android, whose default of 6 MB cannot hold the catalog. */
module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MAX_MEGABYTES),
    ),
  }));
};
