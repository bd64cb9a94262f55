import type { RtcPlatform } from '@/services/rtc-platform';

import { BrowserRtcVideoView } from './BrowserRtcVideoView';

export function createBrowserRtcPlatform(): RtcPlatform {
  return {
    getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    releaseStream(stream) {
      for (const track of stream.getTracks()) track.stop();
    },
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    VideoView: BrowserRtcVideoView,
  };
}
