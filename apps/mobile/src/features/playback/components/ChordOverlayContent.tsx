import type { ChordMark } from '@riffcue/contracts';
import { type DiagramSetup, formatChordSymbol } from '@riffcue/music';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { ChordDiagram } from '@/features/notation';

import { RangeProgress } from './RangeProgress';
import type { Playback } from '../hooks/usePlayback';
import { CHORD_CHARACTER_WIDTH_EM, fitChordFontSize } from '../model/chord-font-size';

const METRICS = {
  regular: { fontSize: 44, maxNameWidth: 112, diagramWidth: 62, upcomingFontSize: 14 },
  compact: { fontSize: 26, maxNameWidth: 88, diagramWidth: 44, upcomingFontSize: 11 },
};
const MAX_UPCOMING_COUNT = 3;

export type ChordOverlaySize = keyof typeof METRICS;

interface ChordOverlayContentProps {
  playback: Playback;
  chordMarks: readonly ChordMark[];
  index: number;
  /** When false, the chord is dimmed and the countdown runs up to its own mark. */
  isActive: boolean;
  setup: DiagramSetup;
  size: ChordOverlaySize;
}

/** Returns the chords after index that fit into characterCount characters, and at least one. */
function listUpcomingChords(
  chordMarks: readonly ChordMark[],
  index: number,
  characterCount: number,
): string[] {
  const names = chordMarks
    .slice(index + 1, index + 1 + MAX_UPCOMING_COUNT)
    .map((mark) => formatChordSymbol(mark.chord));
  return names.filter(
    (_, nameIndex) =>
      nameIndex === 0 || names.slice(0, nameIndex + 1).join(' ').length <= characterCount,
  );
}

export const ChordOverlayContent = memo(function ChordOverlayContent({
  playback,
  chordMarks,
  index,
  isActive,
  setup,
  size,
}: ChordOverlayContentProps): ReactElement | null {
  // The longest name sets the width, so the overlay keeps its size from chord to chord.
  const longestLength = useMemo(
    () => Math.max(3, ...chordMarks.map(({ chord }) => chord.length)),
    [chordMarks],
  );
  const mark = chordMarks[index];
  if (!mark) return null;

  const name = formatChordSymbol(mark.chord);
  const { fontSize, maxNameWidth, diagramWidth, upcomingFontSize } = METRICS[size];
  const nameWidth = Math.min(maxNameWidth, longestLength * CHORD_CHARACTER_WIDTH_EM * fontSize);
  const [nextChord = '', ...laterChords] = listUpcomingChords(
    chordMarks,
    index,
    nameWidth / (CHORD_CHARACTER_WIDTH_EM * upcomingFontSize),
  );

  return (
    <>
      <View className={size === 'regular' ? 'gap-1.5' : 'gap-0.5'} style={{ width: nameWidth }}>
        <Text
          variant="heading"
          allowFontScaling={false}
          numberOfLines={1}
          className={isActive ? 'text-primary' : 'text-foreground/70'}
          style={{
            fontSize: fitChordFontSize(name, nameWidth, fontSize),
            lineHeight: Math.round(fontSize * 1.2),
          }}
        >
          {name}
        </Text>
        <RangeProgress
          positionMs={playback.positionMs}
          startMs={isActive ? mark.atMs : 0}
          endMs={chordMarks[isActive ? index + 1 : index]?.atMs ?? playback.durationMs}
        />
        <Text
          variant="heading"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: upcomingFontSize, lineHeight: 18, height: 18 }}
        >
          {nextChord}
          <Text variant="inline" className="text-foreground/70">
            {laterChords.map((chord) => `\u2002${chord}`).join('')}
          </Text>
        </Text>
      </View>
      <ChordDiagram symbol={mark.chord} setup={setup} width={diagramWidth} isActive={isActive} />
    </>
  );
});
