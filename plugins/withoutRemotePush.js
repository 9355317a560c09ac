const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

// With a google-services.json, Firebase Messaging would register the device at every install.
function withoutMessagingAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modConfig;
  });
}

/** expo-notifications prepares an app for remote pushes. Merrynook shows only local ones. */
module.exports = function withoutRemotePush(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutMessagingAutoInit,
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      ['com.google.android.c2dm.permission.RECEIVE'],
    ],
  ]);
};
