import {
  type DiagramSetup,
  findBassChordTones,
  findPianoKeys,
  formatChordSymbol,
  listShapeMidiNotes,
} from '@riffcue/music';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { usePlayerPreferences } from '@/features/preferences';
import { colors } from '@/lib/theme';

import { Fretboard, VISIBLE_FRET_COUNT } from './Fretboard';
import { PianoKeys } from './PianoKeys';
import { getVoicings } from '../model/voicing-cache';

const VIEW_BOX = '0 0 68 78';
const HEIGHT_TO_WIDTH_RATIO = 1.15;

interface ChordDiagramProps {
  symbol: string;
  setup: DiagramSetup;
  width: number;
  isActive?: boolean;
  /** Selects among a guitar chord's voicings; 0 is the most familiar. */
  voicingIndex?: number;
}

function createDrawing({
  symbol,
  setup: { instrument, tuning },
  isActive = false,
  isLeftHanded,
  voicingIndex = 0,
}: Omit<ChordDiagramProps, 'width'> & { isLeftHanded: boolean }): {
  description: string;
  content: ReactElement;
} | null {
  if (instrument === 'piano') {
    return {
      description: 'on piano',
      content: <PianoKeys pressedKeys={findPianoKeys(symbol)} isActive={isActive} />,
    };
  }
  if (!tuning) return null;
  const fretboardProps = { stringCount: tuning.stringNames.length, isLeftHanded };

  if (instrument === 'bass') {
    const markers = findBassChordTones(symbol, listShapeMidiNotes(tuning)).map(
      ({ isBassNote, ...position }) => ({ ...position, isFilled: isBassNote }),
    );
    return {
      description: 'on bass',
      content: <Fretboard {...fretboardProps} firstFret={1} markers={markers} />,
    };
  }

  const voicing = getVoicings(symbol, tuning)[voicingIndex];
  if (!voicing) return null;
  const { frets, barre, lowestFret, highestFret } = voicing;
  return {
    description: `frets ${frets.map((fret) => fret ?? 'x').join(' ')}`,
    content: (
      <Fretboard
        {...fretboardProps}
        firstFret={highestFret <= VISIBLE_FRET_COUNT ? 1 : lowestFret}
        markers={frets.map((fret, stringIndex) => ({ stringIndex, fret, isFilled: fret !== 0 }))}
        barre={barre}
      />
    ),
  };
}

/** A guitar voicing, the chord tones on a bass neck, or piano keys. Null without a tuning. */
export const ChordDiagram = memo(function ChordDiagram({
  symbol,
  setup,
  width,
  isActive,
  voicingIndex,
}: ChordDiagramProps): ReactElement | null {
  const isLeftHanded = usePlayerPreferences((preferences) => preferences.isLeftHanded);
  // A fretboard inherits its colour, so only piano keys are redrawn when isActive changes.
  const areKeysActive = isActive && setup.instrument === 'piano';
  const drawing = useMemo(
    () => createDrawing({ symbol, setup, isActive: areKeysActive, isLeftHanded, voicingIndex }),
    [symbol, setup, areKeysActive, isLeftHanded, voicingIndex],
  );
  if (!drawing) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatChordSymbol(symbol)} ${drawing.description}`}
      pointerEvents="none"
    >
      <Svg
        width={width}
        height={width * HEIGHT_TO_WIDTH_RATIO}
        viewBox={VIEW_BOX}
        color={isActive ? colors.primary : colors.foreground}
      >
        {drawing.content}
      </Svg>
    </View>
  );
});
