import { formatChordSymbol } from '@riffcue/music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, SectionLabel, Text } from '@/components/ui';
import { usePlaybackState } from '@/features/playback';

import { TapPad } from './TapPad';
import type { Editor } from '../hooks/useEditor';

const VISIBLE_CHORD_OFFSETS = [0, 1, 2, 3];

/** One pad that steps through the progression, which repeats after its last chord. */
export function ChordTapAlong({
  editor: { store, actions, playback },
}: {
  editor: Editor;
}): ReactElement {
  const progression = useStore(store, (state) => state.progression);
  const tapCount = useStore(store, (state) => state.tapTimesMs.length);
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const [nextChord = '', ...laterChords] = VISIBLE_CHORD_OFFSETS.map((offset) =>
    formatChordSymbol(progression[(tapCount + offset) % progression.length] ?? ''),
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <SectionLabel>Tap at each change</SectionLabel>
        <Text variant="micro" className="text-muted-foreground">
          {`${(tapCount % progression.length) + 1} of ${progression.length}`}
        </Text>
      </View>
      <TapPad
        isLarge
        playback={playback}
        title={nextChord}
        subtitle={`then ${laterChords.join(' · ')}`}
        onTap={actions.tapNextChord}
      />
      <View className="flex-row gap-2">
        <Button
          label={isPlaying ? 'Pause video' : 'Play video'}
          icon={isPlaying ? Pause : Play}
          variant="secondary"
          size="medium"
          className="grow"
          onPress={playback.togglePlay}
        />
        <Button
          label="Finish"
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => {
            playback.pause();
            actions.stopTapAlong();
          }}
        />
      </View>
    </View>
  );
}
