import type { ChordMark, Instrument } from '@riffcue/contracts';
import { type DiagramInstrument, formatChordSymbol, resolveDiagramSetup } from '@riffcue/music';
import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVoicingPrefetch } from '@/features/notation';
import { cn } from '@/lib/class-names';
import { useTransitionState } from '@/lib/useTransitionState';

import { ChordOverlayContent, type ChordOverlaySize } from './ChordOverlayContent';
import { useActiveMarkIndex } from '../hooks/useActiveMarkIndex';
import type { Playback } from '../hooks/usePlayback';

/** Keeps the render of the next chord out of the frames that draw a chord change. */
const PRERENDER_DELAY_MS = 80;

interface ChordOverlayProps {
  playback: Playback;
  chordMarks: readonly ChordMark[];
  instrument: Instrument;
  tuning: string;
  /** Draws diagrams for this instrument instead of `instrument`. */
  diagramInstrument?: DiagramInstrument | null;
  size?: ChordOverlaySize;
}

/**
 * The active chord with its diagram, a countdown to the next change and the upcoming chords.
 * It is double-buffered: the hidden buffer renders the next chord at low priority, so that a chord
 * change only swaps the buffers.
 */
export const ChordOverlay = memo(function ChordOverlay({
  playback,
  chordMarks,
  instrument,
  tuning,
  diagramInstrument = null,
  size = 'regular',
}: ChordOverlayProps): ReactElement | null {
  const activeIndex = useActiveMarkIndex(playback, chordMarks);
  const setup = useMemo(
    () => resolveDiagramSetup({ instrument, tuning }, diagramInstrument),
    [instrument, tuning, diagramInstrument],
  );
  useVoicingPrefetch(chordMarks, setup);
  // Before the first mark, that mark is shown dimmed so that the viewer can prepare it.
  const shownIndex = Math.max(0, activeIndex);
  const [deferredIndex, setDeferredIndex] = useTransitionState(shownIndex);
  useEffect(() => {
    if (shownIndex !== deferredIndex) setDeferredIndex(shownIndex, PRERENDER_DELAY_MS);
  }, [shownIndex, deferredIndex, setDeferredIndex]);
  const mark = chordMarks[shownIndex];
  if (!mark) return null;

  const isActive = activeIndex >= 0;
  const renderBuffer = (parity: number): ReactElement => {
    const isVisible = shownIndex % 2 === parity;
    const hiddenIndex = Math.min(
      deferredIndex + ((deferredIndex + parity) % 2),
      chordMarks.length - 1,
    );
    return (
      <View
        aria-hidden={!isVisible}
        collapsable={false}
        style={[
          styles.buffer,
          styles[size],
          parity === 1 && StyleSheet.absoluteFill,
          !isVisible && styles.hidden,
        ]}
      >
        <ChordOverlayContent
          playback={playback}
          chordMarks={chordMarks}
          index={isVisible ? shownIndex : hiddenIndex}
          isActive={isActive || !isVisible}
          setup={setup}
          size={size}
        />
      </View>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${isActive ? 'Current chord' : 'First chord'} ${formatChordSymbol(mark.chord)}`}
      pointerEvents="none"
      className={cn(
        'self-start rounded-tile bg-background/75',
        size === 'regular' ? 'px-3.5 py-2.5' : 'px-2.5 py-1.5',
      )}
    >
      <View>
        {renderBuffer(0)}
        {renderBuffer(1)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  buffer: { flexDirection: 'row', alignItems: 'center' },
  hidden: { opacity: 0 },
  regular: { gap: 12 },
  compact: { gap: 8 },
});
