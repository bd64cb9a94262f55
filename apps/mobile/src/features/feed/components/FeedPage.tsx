import { type ComponentProps, memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { BlurredThumbnail, type Playback } from '@/features/playback';
import { PostCard } from '@/features/player';

/** `inert` takes an offscreen page out of a browser's tab order. Phones ignore it. */
const OFFSCREEN_PROPS = { 'aria-hidden': true, inert: true };

interface FeedPageProps extends ComponentProps<typeof PostCard> {
  height: number;
  /** When false, the page holds a placeholder and no video player. */
  isLoaded: boolean;
  /** Holds the page's playback while it is loaded. */
  playbackByPostId: Map<string, Playback>;
}

export const FeedPage = memo(function FeedPage({
  height,
  isLoaded,
  playbackByPostId,
  ...cardProps
}: FeedPageProps): ReactElement {
  const { post, isActive } = cardProps;
  const registerPlayback = useCallback(
    (playback: Playback) => {
      playbackByPostId.set(post.id, playback);
      return () => void playbackByPostId.delete(post.id);
    },
    [playbackByPostId, post.id],
  );
  return (
    <View
      role="article"
      aria-label={`Post by @${post.author.handle}`}
      className="overflow-hidden bg-black"
      style={{ height }}
      {...(!isActive && OFFSCREEN_PROPS)}
    >
      {isLoaded ? (
        <PostCard {...cardProps} playbackRef={registerPlayback} />
      ) : (
        <BlurredThumbnail thumbhash={post.thumbhash} />
      )}
    </View>
  );
});
