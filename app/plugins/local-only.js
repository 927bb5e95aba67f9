const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what Expo's plugins add for remote push and background fetch: every notification here is local.
 * Plugins run last to first, so this one is listed first.
 */
module.exports = (config) => {
  const withoutPush = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withInfoPlist(withoutPush, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plist;
  });
};
