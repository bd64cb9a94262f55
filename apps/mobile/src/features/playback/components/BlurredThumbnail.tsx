import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with a decoded ThumbHash, which needs no download and no blur filter. */
export const BlurredThumbnail = memo(function BlurredThumbnail({
  thumbhash,
}: {
  thumbhash: string | null;
}): ReactElement | null {
  if (thumbhash === null) return null;
  return (
    <Image
      accessibilityLabel=""
      placeholder={{ thumbhash }}
      placeholderContentFit="cover"
      style={[StyleSheet.absoluteFill, { opacity: 0.55 }]}
    />
  );
});
