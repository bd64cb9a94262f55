import { getDurationError } from '@riffcue/contracts';
import { View } from 'react-native';

import { Button, InlineError, Screen, ScreenHeader, Spinner, Text } from '@/components/ui';
import { getTrimmedDurationMs, replaceDraftVideo } from '@/features/drafts';
import { replaceDraft } from '@/features/uploads';
import { formatClockTime } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

import { DraftPreview } from '../components/DraftPreview';
import { StepIndicator } from '../components/StepIndicator';
import { TrimBar } from '../components/TrimBar';
import { TrimStepper } from '../components/TrimStepper';
import { VideoMenu } from '../components/VideoMenu';
import { withDraft } from '../components/withDraft';
import { useLocalVideoUri, useVideoFrames } from '../hooks/useLocalVideo';
import { useTrimEditor } from '../hooks/useTrimEditor';
import { useVideoImport } from '../hooks/useVideoImport';

const FILMSTRIP_FRAME_COUNT = 8;

export const TrimScreen = withDraft<ScreenProps<'Trim'>>(function TrimStep({
  draft,
  navigation,
  route,
}) {
  const { video } = draft;
  const uri = useLocalVideoUri(video.id);
  const frames = useVideoFrames(uri, 0, video.durationMs, FILMSTRIP_FRAME_COUNT);
  const { playback, range, dragEdge, endDrag, setEdge } = useTrimEditor(draft, uri);
  const { startImport, isImporting, errorMessage } = useVideoImport((nextVideo) =>
    replaceDraft(replaceDraftVideo(draft, nextVideo)),
  );
  const durationMs = getTrimmedDurationMs(range);
  const durationError = getDurationError(durationMs);

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader title="Trim">
        {isImporting && <Spinner color="primary" />}
        <VideoMenu
          video={video}
          isOpen={route.params?.shouldPickVideo ?? false}
          onOpenChange={(shouldPickVideo) => navigation.setParams({ shouldPickVideo })}
          onPickVideo={(library) => startImport({ library })}
        />
      </ScreenHeader>
      <StepIndicator step="trim" />
      <View className="flex-1 gap-2.5 px-4 pb-4">
        <InlineError message={errorMessage} />
        <DraftPreview playback={playback}>
          <View className="absolute bottom-2.5 left-2.5 rounded-card bg-card/90 px-3 py-1.5">
            <Text variant="label">{formatClockTime(durationMs, 1)} selected</Text>
            <InlineError message={durationError} />
          </View>
        </DraftPreview>
        <TrimBar
          frames={frames}
          range={range}
          videoDurationMs={video.durationMs}
          positionMs={playback.positionMs}
          onDrag={dragEdge}
          onDragEnd={endDrag}
        />
        <TrimStepper
          label="Start"
          positionMs={range.trimStartMs}
          onChange={(positionMs) => setEdge('trimStartMs', positionMs)}
        />
        <TrimStepper
          label="End"
          positionMs={range.trimEndMs}
          onChange={(positionMs) => setEdge('trimEndMs', positionMs)}
        />
        <Button
          label="Next"
          className="mt-1"
          disabled={isImporting}
          onPress={() => navigation.navigate('Details')}
        />
      </View>
    </Screen>
  );
});
