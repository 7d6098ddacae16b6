/** Raises AsyncStorage's database limit on Android, which defaults to 6 MB. */
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_LIMIT_MB = 64;

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    ),
  }));
};
