import {
  AudioDeviceModule,
  AudioEngineMuteMode,
  type AutomaticAudioSessionConfiguration,
  mediaDevices,
  type MediaStream,
  RTCPeerConnection,
} from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';

import type { RtcPlatform } from '../rtc-platform';
import { NativeRtcVideoView } from './NativeRtcVideoView';

/** The chat modes filter for speech, and Bluetooth without A2DP is limited to call quality. */
const IOS_AUDIO_SESSION: AutomaticAudioSessionConfiguration = {
  recording: {
    audioCategory: 'playAndRecord',
    audioMode: 'default',
    audioCategoryOptions: ['allowBluetoothA2DP', 'defaultToSpeaker'],
  },
  playout: { audioCategory: 'playback', audioMode: 'default', audioCategoryOptions: [] },
  // Deactivating the shared session would stop a video that starts as the stream closes.
  deactivateOnStop: false,
};

/** Android's audio device is configured in native code, by plugins/with-music-audio.js. */
export function createNativeRtcPlatform(): RtcPlatform {
  AudioDeviceModule.setAutomaticAudioSessionConfiguration(IOS_AUDIO_SESSION);
  return {
    async getUserMedia(constraints) {
      if (constraints.audio && Platform.OS === 'ios') {
        await AudioDeviceModule.setVoiceProcessingEnabled(false);
        // The default mute mode is a part of voice processing.
        await AudioDeviceModule.setMuteMode(AudioEngineMuteMode.InputMixer);
      }
      return mediaDevices.getUserMedia(constraints);
    },
    releaseStream(stream: MediaStream) {
      for (const track of stream.getTracks()) track.stop();
      stream.release();
    },
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    VideoView: NativeRtcVideoView,
  };
}
