const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage on Android defaults to 6 MiB in total, which holds about 13,000 reps.
const DATABASE_SIZE_MB = 512;

module.exports = function withStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
