import { resolveDiagramSetup } from '@riffcue/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { ChordDiagram } from '@/features/notation';
import { cn } from '@/lib/class-names';

const DIAGRAM_SETUP = resolveDiagramSetup({ instrument: 'guitar', tuning: 'Standard' }, null);
const CARDS = [
  { symbol: 'Am', isActive: false, transform: [{ translateY: 40 }, { rotate: '-8deg' }] },
  { symbol: 'G/B', isActive: true, transform: [] },
  { symbol: 'C', isActive: false, transform: [{ translateY: -36 }, { rotate: '8deg' }] },
];

/** The decorative chord progression of the Welcome screen. */
export function ChordCards({ diagramWidth }: { diagramWidth: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-4 py-11">
      {CARDS.map(({ symbol, isActive, transform }) => (
        <View
          key={symbol}
          className={cn(
            'items-center gap-1 rounded-tile border bg-background/90 px-3 pb-2.5 pt-2',
            isActive ? 'border-primary' : 'border-white/10',
          )}
          style={{ transform }}
        >
          <Text
            variant="heading"
            allowFontScaling={false}
            className={cn(isActive && 'text-primary')}
          >
            {symbol}
          </Text>
          <ChordDiagram
            symbol={symbol}
            setup={DIAGRAM_SETUP}
            width={diagramWidth}
            isActive={isActive}
          />
        </View>
      ))}
    </View>
  );
}
