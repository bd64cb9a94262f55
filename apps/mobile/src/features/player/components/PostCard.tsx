import { DEFAULT_LOOP_THRESHOLD_MS, type Post } from '@riffcue/contracts';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { memo, type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderScrim, IconButton, ScreenHeader } from '@/components/ui';
import { CommentsSheet } from '@/features/comments';
import { type Playback, usePlaybackState, VideoSurface } from '@/features/playback';
import { usePlayerPreferences } from '@/features/preferences';
import { useLatestCallback } from '@/lib/useLatestCallback';

import { usePostPlayback } from '../hooks/usePostPlayback';
import { CardOverlay } from './card/CardOverlay';
import { VideoTapArea } from './card/VideoTapArea';
import { LoopCountIn } from './panel/LoopCountIn';
import { PracticePanel } from './panel/PracticePanel';
import { PostMenu } from './PostMenu';

interface PostCardProps {
  playbackRef?: Ref<Playback>;
  /** A published post. Its video starts loading when the card mounts. */
  post: Post;
  /** Only the active card plays. */
  isActive: boolean;
  isPanelOpen: boolean;
  onPanelOpenChange: (isPanelOpen: boolean) => void;
  /** The height that the screen's own content covers below the header row. */
  headerAccessoryHeight?: number;
  /** Adds a back button, and is called after the post is deleted. */
  onBack?: () => void;
  /** Opens the comments on mount. */
  opensComments?: boolean;
}

/** A post that fills its parent: the video, its overlays and actions, and the practice panel. */
export const PostCard = memo(function PostCard({
  playbackRef,
  post,
  isActive,
  isPanelOpen,
  onPanelOpenChange,
  headerAccessoryHeight = 0,
  onBack,
  opensComments = false,
}: PostCardProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const isLeftHanded = usePlayerPreferences((preferences) => preferences.isLeftHanded);
  const [isLoopEnabled, setIsLoopEnabled] = useState(post.durationMs < DEFAULT_LOOP_THRESHOLD_MS);
  const [isZoomed, setIsZoomed] = useState(false);
  const [areCommentsOpen, setAreCommentsOpen] = useState(opensComments);
  const playback = usePostPlayback(post, { isActive, isLoopEnabled, isPanelOpen });
  useImperativeHandle(playbackRef, () => playback, [playback]);
  const hasPlaybackError = usePlaybackState(playback, (state) => state.hasError);

  const toggleLoop = useLatestCallback(() => setIsLoopEnabled(!isLoopEnabled));
  const openComments = useLatestCallback(() => setAreCommentsOpen(true));
  const openPanel = useLatestCallback(() => onPanelOpenChange(true));
  const closePanel = useLatestCallback(() => onPanelOpenChange(false));
  const handleBack = isPanelOpen ? closePanel : onBack;

  return (
    <View className="flex-1 bg-black">
      <VideoSurface
        playback={playback}
        media={post}
        // A mirrored keyboard would show the wrong keys.
        isMirrored={isLeftHanded && post.instrument !== 'piano'}
        isZoomed={isPanelOpen && isZoomed}
        className="flex-1"
      >
        <VideoTapArea
          postId={post.id}
          playback={playback}
          isActive={isActive}
          hasPlayIndicator={!isPanelOpen}
        />
        {isPanelOpen ? (
          <>
            <HeaderScrim />
            <LoopCountIn post={post} playback={playback} />
          </>
        ) : (
          <CardOverlay
            post={post}
            playback={playback}
            topInset={topInset + headerAccessoryHeight}
            isLoopEnabled={isLoopEnabled}
            onToggleLoop={toggleLoop}
            onOpenComments={openComments}
            onOpenPanel={openPanel}
          />
        )}
        <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top: topInset }}>
          <ScreenHeader variant={handleBack ? 'overlay' : 'tab'} onBack={handleBack}>
            {isPanelOpen && !hasPlaybackError && (
              <IconButton
                icon={isZoomed ? Minimize2 : Maximize2}
                label={isZoomed ? 'Show the whole video' : 'Zoom in'}
                variant="overlay"
                onPress={() => setIsZoomed(!isZoomed)}
              />
            )}
            <PostMenu post={post} variant={handleBack ? 'overlay' : 'ghost'} onDeleted={onBack} />
          </ScreenHeader>
        </View>
      </VideoSurface>
      {isPanelOpen && <PracticePanel post={post} playback={playback} onClose={closePanel} />}
      <CommentsSheet
        post={post}
        isOpen={areCommentsOpen}
        onClose={() => setAreCommentsOpen(false)}
        onSeek={playback.seekTo}
      />
    </View>
  );
});
