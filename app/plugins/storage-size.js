const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB unless told otherwise, and a full notebook is larger than that. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
