import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getServices } from '@/services';
import type { RtcStream } from '@/services/rtc-platform';

interface LiveVideoProps {
  stream: RtcStream | null;
  label: string;
  isMirrored?: boolean;
}

/** A portrait video fills the screen. Any other is shown whole, so that no instrument is cropped. */
export function LiveVideo({ stream, label, isMirrored }: LiveVideoProps): ReactElement | null {
  const { VideoView } = getServices().rtcPlatform;
  const [size, setSize] = useState({ width: 0, height: 1 });
  if (!stream) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      pointerEvents="none"
      className="absolute inset-0"
    >
      <VideoView
        stream={stream}
        fit={size.height > size.width ? 'cover' : 'contain'}
        isMirrored={isMirrored}
        onVideoSizeChange={setSize}
      />
    </View>
  );
}
