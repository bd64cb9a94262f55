const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SCREEN_SHARING_SERVICE_NAME = 'com.oney.WebRTCModule.MediaProjectionService';

/** expo-task-manager declares `fetch`, but expo-background-task uses `processing` alone. */
function removeFetchBackgroundMode(config) {
  const infoPlist = config.modResults;
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

function removeScreenSharingService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.service = [
    ...(application.service ?? []).filter(
      (service) => service.$['android:name'] !== SCREEN_SHARING_SERVICE_NAME,
    ),
    { $: { 'android:name': SCREEN_SHARING_SERVICE_NAME, 'tools:node': 'remove' } },
  ];
  return config;
}

/** Removes the capabilities that libraries declare and the app does not use. */
module.exports = function withoutUnusedCapabilities(config) {
  return withAndroidManifest(
    withInfoPlist(config, removeFetchBackgroundMode),
    removeScreenSharingService,
  );
};
