import { resolveDiagramSetup } from '@riffcue/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { ChordDiagram } from '@/features/notation';
import { cn } from '@/lib/class-names';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

const DIAGRAM_SETUP = resolveDiagramSetup({ instrument: 'guitar', tuning: 'Standard' }, null);
const CARDS = [
  { symbol: 'Am', isActive: false, direction: -1 },
  { symbol: 'G/B', isActive: true, direction: 0 },
  { symbol: 'C', isActive: false, direction: 1 },
];
const METRICS = {
  regular: { diagramWidthPx: 72, offsetPx: 38 },
  compact: { diagramWidthPx: 52, offsetPx: 20 },
};

/** The decorative chord progression of the Welcome screen. */
export function ChordCards(): ReactElement {
  const { diagramWidthPx, offsetPx } = METRICS[useIsCompactLayout() ? 'compact' : 'regular'];
  return (
    <View aria-hidden className="my-1.5 flex-row gap-4" style={{ paddingVertical: offsetPx }}>
      {CARDS.map(({ symbol, isActive, direction }) => (
        <View
          key={symbol}
          className={cn(
            'items-center gap-1 rounded-tile border bg-background/90 px-3 pb-2.5 pt-2',
            isActive ? 'border-primary' : 'border-white/10',
          )}
          style={{
            transform: [{ translateY: -direction * offsetPx }, { rotate: `${8 * direction}deg` }],
          }}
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
            width={diagramWidthPx}
            isActive={isActive}
          />
        </View>
      ))}
    </View>
  );
}
