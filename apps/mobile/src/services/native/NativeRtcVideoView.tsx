import { MediaStream, RTCView } from '@livekit/react-native-webrtc';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RtcVideoViewProps } from '../rtc-platform';

export function NativeRtcVideoView({
  stream,
  fit,
  isMirrored,
  onVideoSizeChange,
}: RtcVideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
      objectFit={fit}
      mirror={isMirrored}
      style={StyleSheet.absoluteFill}
      onDimensionsChange={({ nativeEvent }) => onVideoSizeChange(nativeEvent)}
    />
  );
}
