import { createPostSchema, getDurationError } from '@riffcue/contracts';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { useMemo } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Button, InlineError, Screen, ScreenHeader, Text } from '@/components/ui';
import { buildPostInput, getTrimmedDurationMs, omitRemovedGear } from '@/features/drafts';
import { TabStrip, useParsedTab } from '@/features/notation';
import { ChordOverlay, usePlayback } from '@/features/playback';
import { PostTags } from '@/features/posts';
import { useOwnProfile } from '@/features/session';
import { publishDraft } from '@/features/uploads';
import type { ScreenProps } from '@/lib/navigation';

import { DraftPreview } from '../components/DraftPreview';
import { StepIndicator } from '../components/StepIndicator';
import { withDraft } from '../components/withDraft';
import { useLocalVideoUri } from '../hooks/useLocalVideo';

const STORAGE_ERROR_MESSAGE =
  'We couldn’t queue your post. Free up space on your phone and try again.';

export const PublishScreen = withDraft<ScreenProps<'Publish'>>(function PublishStep({
  draft,
  navigation,
}) {
  const isOnline = useIsOnline();
  const { gear } = useOwnProfile();
  const post = useMemo(() => buildPostInput(draft), [draft]);
  const { caption, instrument, tuning, tabText } = draft.details;
  const tab = useParsedTab(tabText);
  const durationMs = getTrimmedDurationMs(draft);
  const playback = usePlayback({
    uri: useLocalVideoUri(draft.video.id),
    startMs: draft.trimStartMs,
    durationMs,
    isLoopEnabled: true,
    shouldAutoplay: true,
  });
  const durationError = getDurationError(durationMs);
  const validationError =
    durationError ?? createPostSchema.safeParse(post).error?.issues[0]?.message;
  const publication = useMutation({
    mutationFn: () => publishDraft(omitRemovedGear(draft, gear)),
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Profile' }),
  });

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader title="Ready to post" />
      <StepIndicator step="publish" />
      <View className="flex-1 gap-3 px-4 pb-4">
        <DraftPreview playback={playback}>
          <View className="absolute left-2.5 top-2.5">
            <ChordOverlay
              playback={playback}
              chordMarks={post.chordMarks}
              instrument={instrument}
              tuning={tuning}
              size="compact"
            />
          </View>
          <View className="absolute inset-x-2.5 bottom-2.5">
            <TabStrip
              tab={tab}
              syncPoints={post.tabSyncPoints}
              positionMs={playback.positionMs}
              isCompact
            />
          </View>
        </DraftPreview>
        {caption ? <Text numberOfLines={2}>{caption}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5">
          <PostTags details={draft.details} />
        </View>
        {validationError && (
          <View className="flex-row items-center justify-between gap-3">
            <InlineError message={validationError} className="shrink" />
            {durationError && (
              <Button
                label="Back to Trim"
                size="small"
                variant="muted"
                onPress={() => navigation.popTo('Trim')}
              />
            )}
          </View>
        )}
        <InlineError message={publication.isError ? STORAGE_ERROR_MESSAGE : null} />
        {!isOnline && <Text variant="caption">Your post will upload once you’re back online.</Text>}
        <Button
          label="Publish"
          icon={Send}
          disabled={Boolean(validationError)}
          isLoading={publication.isPending}
          onPress={() => publication.mutate()}
        />
      </View>
    </Screen>
  );
});
