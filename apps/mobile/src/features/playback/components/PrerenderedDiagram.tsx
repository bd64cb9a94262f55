import type { ChordMark } from '@riffcue/contracts';
import { type ComponentProps, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChordDiagram } from '@/features/notation';

interface PrerenderedDiagramProps extends Omit<ComponentProps<typeof ChordDiagram>, 'symbol'> {
  chordMarks: readonly ChordMark[];
  index: number;
}

/**
 * The diagram of chordMarks[index], double-buffered: the hidden buffer renders the next chord at
 * low priority, so that a chord change needs no voicing search and no drawing.
 */
export function PrerenderedDiagram({
  chordMarks,
  index,
  ...diagramProps
}: PrerenderedDiagramProps): ReactElement[] {
  const deferredIndex = useDeferredValue(index);
  return [0, 1].map((parity) => {
    const isVisible = index % 2 === parity;
    const mark = chordMarks[isVisible ? index : deferredIndex + ((deferredIndex + parity) % 2)];
    return (
      <View key={parity} collapsable={false} style={!isVisible && styles.hidden}>
        {mark && <ChordDiagram symbol={mark.chord} {...diagramProps} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
