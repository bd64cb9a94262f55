import { type ComponentProps, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BlurredThumbnail } from '@/features/playback';
import { PostCard } from '@/features/player';

/** `inert` takes an offscreen page out of a browser's tab order. Phones ignore it. */
const OFFSCREEN_PROPS = { 'aria-hidden': true, inert: true };

interface FeedPageProps extends ComponentProps<typeof PostCard> {
  height: number;
  /** When false, the page holds a placeholder and no video player. */
  isLoaded: boolean;
}

export const FeedPage = memo(function FeedPage({
  height,
  isLoaded,
  ...cardProps
}: FeedPageProps): ReactElement {
  const { post, isActive } = cardProps;
  return (
    <View
      role="article"
      aria-label={`Post by @${post.author.handle}`}
      className="overflow-hidden bg-black"
      style={{ height }}
      {...(!isActive && OFFSCREEN_PROPS)}
    >
      {isLoaded ? <PostCard {...cardProps} /> : <BlurredThumbnail thumbhash={post.thumbhash} />}
    </View>
  );
});
