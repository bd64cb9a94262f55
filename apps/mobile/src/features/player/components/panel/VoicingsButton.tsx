import { findActiveMarkIndex, formatChordSymbol } from '@riffcue/music';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChipGroup, IconButton, Sheet } from '@/components/ui';
import { ChordVoicingPager } from '@/features/notation';
import type { Playback } from '@/features/playback';

import type { PracticeChords } from '../../model/practice-chords';

interface VoicingsButtonProps {
  playback: Playback;
  chords: PracticeChords;
}

/** Opens large diagrams of the post's chords, starting at the active one. */
export function VoicingsButton({ playback, chords }: VoicingsButtonProps): ReactElement {
  const { marks, setup } = chords;
  const [isOpen, setIsOpen] = useState(false);
  const [symbol, setSymbol] = useState('');
  const symbols = [...new Set(marks.map((mark) => mark.chord))];

  function openSheet(): void {
    const activeIndex = findActiveMarkIndex(marks, playback.getPositionMs());
    setSymbol(marks[Math.max(0, activeIndex)]?.chord ?? '');
    setIsOpen(true);
  }

  return (
    <>
      <IconButton
        icon={Grid3x3}
        iconSize={18}
        label="Chord shapes"
        variant="ghost"
        color="muted-foreground"
        onPress={openSheet}
      />
      <Sheet title="Chord shapes" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View className="gap-5">
          <ChordVoicingPager symbol={symbol} setup={setup} />
          <ChipGroup
            label="Chord"
            options={symbols.map((value) => ({ value, label: formatChordSymbol(value) }))}
            className="justify-center"
            value={symbol}
            onChange={setSymbol}
          />
        </View>
      </Sheet>
    </>
  );
}
