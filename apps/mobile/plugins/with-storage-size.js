const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MB = 512;

/** AsyncStorage on Android holds 6 MB by default: about 600 connections with long notes. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return modConfig;
  });
};
