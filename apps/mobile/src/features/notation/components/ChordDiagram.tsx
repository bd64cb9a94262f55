import {
  type DiagramSetup,
  findBassChordTones,
  findPianoKeys,
  formatChordSymbol,
  listShapeMidiNotes,
} from '@riffcue/music';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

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
  isLeftHanded?: boolean;
  /** Selects among a guitar chord's voicings; 0 is the most familiar. */
  voicingIndex?: number;
}

function createDrawing({
  symbol,
  setup: { instrument, tuning },
  isActive = false,
  isLeftHanded = false,
  voicingIndex = 0,
}: ChordDiagramProps): { description: string; content: ReactElement } | null {
  const color = isActive ? colors.primary : colors.foreground;
  if (instrument === 'piano') {
    return {
      description: 'on piano',
      content: <PianoKeys pressedKeys={findPianoKeys(symbol)} isActive={isActive} />,
    };
  }
  if (!tuning) return null;
  const fretboardProps = { stringCount: tuning.stringNames.length, color, isLeftHanded };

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
export const ChordDiagram = memo(function ChordDiagram(
  props: ChordDiagramProps,
): ReactElement | null {
  const drawing = createDrawing(props);
  if (!drawing) return null;
  const { symbol, width } = props;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatChordSymbol(symbol)} ${drawing.description}`}
      pointerEvents="none"
    >
      <Svg width={width} height={width * HEIGHT_TO_WIDTH_RATIO} viewBox={VIEW_BOX}>
        {drawing.content}
      </Svg>
    </View>
  );
});
