const { AndroidConfig, withMainApplication } = require('expo/config-plugins');

const INSERTION_ANCHOR = 'super.onCreate()';

// The default module records and plays as a phone call does: mono, with hardware voice processing.
const AUDIO_MODULE_SOURCE = `
    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().audioDeviceModule =
      livekit.org.webrtc.audio.JavaAudioDeviceModule.builder(this)
        .setUseHardwareAcousticEchoCanceler(false)
        .setUseHardwareNoiseSuppressor(false)
        .setAudioSource(android.media.MediaRecorder.AudioSource.CAMCORDER)
        .setUseStereoInput(true)
        .setUseStereoOutput(true)
        .setAudioAttributes(
          android.media.AudioAttributes.Builder()
            .setUsage(android.media.AudioAttributes.USAGE_MEDIA)
            .setContentType(android.media.AudioAttributes.CONTENT_TYPE_MUSIC)
            .build()
        )
        .createAudioDeviceModule()`;

const WEBRTC_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.MODIFY_AUDIO_SETTINGS',
];

function insertAudioModule(source) {
  if (source.includes(AUDIO_MODULE_SOURCE)) return source;
  if (!source.includes(INSERTION_ANCHOR)) {
    throw new Error(`MainApplication.kt does not contain ${INSERTION_ANCHOR}`);
  }
  return source.replace(INSERTION_ANCHOR, INSERTION_ANCHOR + AUDIO_MODULE_SOURCE);
}

/** Gives WebRTC on Android an audio device for music, before React Native creates its module. */
module.exports = function withMusicAudio(config) {
  const permittedConfig = AndroidConfig.Permissions.withPermissions(config, WEBRTC_PERMISSIONS);
  return withMainApplication(permittedConfig, (modConfig) => {
    modConfig.modResults.contents = insertAudioModule(modConfig.modResults.contents);
    return modConfig;
  });
};
