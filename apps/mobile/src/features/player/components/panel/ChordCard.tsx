import type { ChordMark } from '@riffcue/contracts';
import { type DiagramSetup, formatChordSymbol } from '@riffcue/music';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { ChordDiagram } from '@/features/notation';
import { fitChordFontSize } from '@/features/playback';
import { cn } from '@/lib/class-names';
import { formatClockTime } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

import { insertLineBreakOpportunities } from '../../model/chord-card-name';

export const CHORD_CARD_GAP_PX = 8;
export const CHORD_CARD_SIZES = {
  small: { width: 112, minHeight: 54, nameWidth: 54, fontSize: 18, diagramWidth: 38 },
  regular: { width: 102, minHeight: 129, nameWidth: 56, fontSize: 19, diagramWidth: 72 },
  large: { width: 148, minHeight: 55, nameWidth: 98, fontSize: 26, diagramWidth: 108 },
};
export type ChordCardSize = keyof typeof CHORD_CARD_SIZES;

const MIN_FONT_SIZE_PX = 11;

interface ChordCardProps {
  mark: ChordMark;
  setup: DiagramSetup;
  size: ChordCardSize;
  index: number;
  isActive: boolean;
  onSeek: (positionMs: number) => void;
}

const CardContent = memo(function CardContent({
  mark,
  setup,
  size,
  isActive,
}: Omit<ChordCardProps, 'index' | 'onSeek'>): ReactElement {
  const { nameWidth, fontSize, diagramWidth } = CHORD_CARD_SIZES[size];
  const name = formatChordSymbol(mark.chord);
  const nameFontSize = Math.max(MIN_FONT_SIZE_PX, fitChordFontSize(name, nameWidth, fontSize));
  const time = formatClockTime(mark.atMs);
  const isSmall = size === 'small';

  return (
    <>
      <View className={isSmall ? 'shrink' : 'flex-row items-center justify-between self-stretch'}>
        <View className="shrink justify-center" style={{ minHeight: fontSize * 1.4 }}>
          <Text
            variant="heading"
            allowFontScaling={false}
            className={cn(isActive && 'text-primary')}
            style={{ fontSize: nameFontSize, lineHeight: Math.round(nameFontSize * 1.2) }}
          >
            {insertLineBreakOpportunities(name)}
          </Text>
        </View>
        <Text
          variant="micro"
          allowFontScaling={false}
          className="shrink-0 font-sans text-muted-foreground"
        >
          {time}
        </Text>
      </View>
      <View aria-hidden className={cn(!isSmall && 'grow justify-center')}>
        <ChordDiagram symbol={mark.chord} setup={setup} width={diagramWidth} isActive={isActive} />
      </View>
    </>
  );
});

/** A card mounts at every chord change, so it has no PressableScale with its animation state. */
export const ChordCard = memo(function ChordCard({
  mark,
  setup,
  size,
  index,
  isActive,
  onSeek,
}: ChordCardProps): ReactElement {
  const { width } = CHORD_CARD_SIZES[size];
  // The border and the background change at once; the name and the diagram follow in time slices.
  const isContentActive = useDeferredValue(isActive);

  return (
    <Pressable
      role="button"
      aria-label={`${formatChordSymbol(mark.chord)} at ${formatClockTime(mark.atMs)}`}
      aria-pressed={isActive}
      accessibilityState={{ selected: isActive }}
      className={cn(
        'absolute inset-y-0 items-center rounded-card border px-2.5 active:opacity-80',
        size === 'small' ? 'flex-row justify-between py-1 pr-1.5' : 'py-2',
        isActive ? 'border-primary bg-primary-card' : 'border-border bg-card',
      )}
      style={{ width, left: index * (width + CHORD_CARD_GAP_PX) }}
      onPress={() => {
        playHaptic('selection');
        onSeek(mark.atMs);
      }}
    >
      <CardContent mark={mark} setup={setup} size={size} isActive={isContentActive} />
    </Pressable>
  );
});
