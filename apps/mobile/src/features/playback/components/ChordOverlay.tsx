import type { ChordMark, Instrument } from '@riffcue/contracts';
import {
  type DiagramInstrument,
  formatChordSymbol,
  hasDiagrams,
  resolveDiagramSetup,
} from '@riffcue/music';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { usePlayerPreferences } from '@/features/preferences';
import { cn } from '@/lib/class-names';

import { PrerenderedDiagram } from './PrerenderedDiagram';
import { RangeProgress } from './RangeProgress';
import { useActiveMarkIndex } from '../hooks/useActiveMarkIndex';
import type { Playback } from '../hooks/usePlayback';
import { CHORD_CHARACTER_WIDTH_EM, fitChordFontSize } from '../model/chord-font-size';

const METRICS = {
  regular: { fontSize: 44, maxNameWidth: 112, diagramWidth: 62, upcomingFontSize: 14 },
  compact: { fontSize: 26, maxNameWidth: 88, diagramWidth: 44, upcomingFontSize: 11 },
};
const MAX_UPCOMING_COUNT = 3;

interface ChordOverlayProps {
  playback: Playback;
  chordMarks: readonly ChordMark[];
  instrument: Instrument;
  tuning: string;
  /** Draws diagrams for this instrument instead of `instrument`. */
  diagramInstrument?: DiagramInstrument | null;
  size?: keyof typeof METRICS;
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

/** The active chord with its diagram, a countdown to the next change and the upcoming chords. */
export const ChordOverlay = memo(function ChordOverlay({
  playback,
  chordMarks,
  instrument,
  tuning,
  diagramInstrument = null,
  size = 'regular',
}: ChordOverlayProps): ReactElement | null {
  const activeIndex = useActiveMarkIndex(playback, chordMarks);
  const isLeftHanded = usePlayerPreferences((preferences) => preferences.isLeftHanded);
  const setup = useMemo(
    () => resolveDiagramSetup({ instrument, tuning }, diagramInstrument),
    [instrument, tuning, diagramInstrument],
  );
  // The longest name sets the width, so the overlay keeps its size from chord to chord.
  const longestLength = useMemo(
    () => Math.max(3, ...chordMarks.map(({ chord }) => chord.length)),
    [chordMarks],
  );
  // Before the first mark, that mark is shown dimmed so that the viewer can prepare it.
  const shownIndex = Math.max(0, activeIndex);
  const mark = chordMarks[shownIndex];
  if (!mark) return null;

  const isActive = activeIndex >= 0;
  const name = formatChordSymbol(mark.chord);
  const { fontSize, maxNameWidth, diagramWidth, upcomingFontSize } = METRICS[size];
  const nameWidth = Math.min(maxNameWidth, longestLength * CHORD_CHARACTER_WIDTH_EM * fontSize);
  const [nextChord = '', ...laterChords] = listUpcomingChords(
    chordMarks,
    shownIndex,
    nameWidth / (CHORD_CHARACTER_WIDTH_EM * upcomingFontSize),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${isActive ? 'Current chord' : 'First chord'} ${name}`}
      pointerEvents="none"
      className={cn(
        'flex-row items-center self-start rounded-tile bg-background/75',
        size === 'regular' ? 'gap-3 px-3.5 py-2.5' : 'gap-2 px-2.5 py-1.5',
      )}
    >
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
          endMs={chordMarks[activeIndex + 1]?.atMs ?? playback.durationMs}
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
      {hasDiagrams(setup) && (
        <PrerenderedDiagram
          chordMarks={chordMarks}
          index={shownIndex}
          setup={setup}
          width={diagramWidth}
          isActive={isActive}
          isLeftHanded={isLeftHanded}
        />
      )}
    </View>
  );
});
