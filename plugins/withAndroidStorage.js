const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// The default of 6 MB holds about 100 saved drawings, and a family may keep 1,000.
const ASYNC_STORAGE_SIZE_MB = 200;

const ANDROID_9_API_LEVEL = 28;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return modConfig;
  });
}

// expo-image-picker does not open the camera without this permission, up to Android 9 only.
function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        attributes['android:maxSdkVersion'] = String(ANDROID_9_API_LEVEL);
        attributes['tools:replace'] = 'android:maxSdkVersion';
      }
    }
    return modConfig;
  });
}

module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [withAsyncStorageSize, withLegacyStoragePermission]);
};
