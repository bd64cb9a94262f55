import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { type Playback, PlaybackTime, RangeProgress, usePlaybackState } from '@/features/playback';
import { formatClockTime } from '@/lib/format';

import { ScrubArea } from '../ScrubArea';

export function ProgressScrubber({ playback }: { playback: Playback }): ReactElement {
  const isScrubbing = usePlaybackState(playback, (state) => state.isScrubbing);
  return (
    <View className="-mt-1.5 px-4">
      {isScrubbing && (
        <View pointerEvents="none" className="absolute inset-x-0 bottom-10 items-center">
          <View className="flex-row rounded-full border border-border bg-background px-4 py-2">
            <PlaybackTime playback={playback} variant="heading" />
            <Text variant="heading" className="text-muted-foreground">
              {` / ${formatClockTime(playback.durationMs)}`}
            </Text>
          </View>
        </View>
      )}
      <ScrubArea playback={playback} className="h-7 justify-center">
        <RangeProgress
          positionMs={playback.positionMs}
          startMs={0}
          endMs={playback.durationMs}
          className={isScrubbing ? 'h-2' : undefined}
        />
      </ScrubArea>
    </View>
  );
}
