import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';

import type { VideoFrame } from '@/services/local-media-store';

/** Fills its parent with frames of equal width. */
export const Filmstrip = memo(function Filmstrip({ frames }: { frames: VideoFrame[] }) {
  return (
    <View className="flex-1 flex-row bg-muted">
      {frames.map((frame, index) => (
        <Image key={index} source={frame} accessibilityLabel="" style={{ flex: 1 }} />
      ))}
    </View>
  );
});
