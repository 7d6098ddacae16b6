/**
 * Viro's plugin declares CAMERA a second time, and deletes the entry that blocks
 * SYSTEM_ALERT_WINDOW. List this plugin before Viro's: manifest mods run in reverse order.
 */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

module.exports = function withViroPermissionRepair(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const permissionsByName = new Map(
      manifest['uses-permission'].map((permission) => [permission.$['android:name'], permission]),
    );
    manifest['uses-permission'] = [...permissionsByName.values()];
    AndroidConfig.Permissions.addBlockedPermissions(
      manifestConfig.modResults,
      config.android.blockedPermissions,
    );
    return manifestConfig;
  });
};
