// Runs the WebRTC library's own JavaScript against a fake of its native module.
import { readFileSync } from 'node:fs';

import { render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { MICROPHONE_CONSTRAINTS } from '@/features/live/rtc/capture-constraints';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  audioDeviceModuleSetAutomaticAudioSessionConfiguration: jest.fn(),
  audioDeviceModuleSetVoiceProcessingEnabled: jest.fn(),
  audioDeviceModuleSetMuteMode: jest.fn(),
  getUserMedia: jest.fn((constraints, onSuccess) =>
    onSuccess('stream-1', [
      {
        id: 'track-1',
        kind: constraints.audio ? 'audio' : 'video',
        enabled: true,
        readyState: 'live',
      },
    ]),
  ),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
};
NativeModules.WebRTCModule = nativeModule;

// The library reads its native module when it is loaded.
const { permissions } = jest.requireActual('@livekit/react-native-webrtc');
const { createNativeRtcPlatform } = jest.requireActual('@/services/native/rtc-platform');
jest.spyOn(permissions, 'request').mockResolvedValue(true);

describe('the native RtcPlatform', () => {
  it('captures without voice processing, using the iOS audio API only on iOS', async () => {
    await createNativeRtcPlatform().getUserMedia({ audio: MICROPHONE_CONSTRAINTS });

    expect(nativeModule.getUserMedia.mock.lastCall[0]).toEqual({ audio: MICROPHONE_CONSTRAINTS });
    const isIos = Platform.OS === 'ios';
    const audioSession = {
      recording: { audioMode: 'default' },
      playout: { audioCategory: 'playback' },
    };
    expect(nativeModule.audioDeviceModuleSetVoiceProcessingEnabled.mock.calls).toEqual(
      isIos ? [[false]] : [],
    );
    expect(
      nativeModule.audioDeviceModuleSetAutomaticAudioSessionConfiguration.mock.calls,
    ).toMatchObject(isIos ? [[audioSession]] : []);
  });

  it('draws a stream, reports its size and releases its device', async () => {
    const { getUserMedia, releaseStream, VideoView } = createNativeRtcPlatform();
    const stream = await getUserMedia({ video: { facingMode: 'user' } });
    const onVideoSizeChange = jest.fn();
    render(
      <VideoView stream={stream} fit="cover" isMirrored onVideoSizeChange={onVideoSizeChange} />,
    );

    expect(screen.root.props).toMatchObject({
      streamURL: 'stream-1',
      objectFit: 'cover',
      mirror: true,
    });
    screen.root.props.onDimensionsChange({ nativeEvent: { width: 720, height: 1280 } });
    expect(onVideoSizeChange).toHaveBeenCalledWith({ width: 720, height: 1280 });
    releaseStream(stream);
    expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track-1');
  });

  it.each([
    ['ios/RCTWebRTC/WebRTCModule+RTCMediaStream.m', '[value boolValue] ? @"true"'],
    ['android/src/main/java/com/oney/WebRTCModule/WebRTCView.java', '"width", rotation % 180'],
  ])('has the patch applied to %s', (filePath, expectedText) => {
    expect(
      readFileSync(require.resolve(`@livekit/react-native-webrtc/${filePath}`), 'utf8'),
    ).toContain(expectedText);
  });
});
