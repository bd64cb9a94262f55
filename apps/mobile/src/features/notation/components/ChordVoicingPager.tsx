import { type DiagramSetup, hasDiagrams } from '@riffcue/music';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { IconButton, Text } from '@/components/ui';

import { ChordDiagram } from './ChordDiagram';
import { getVoicings } from '../model/voicing-cache';

const PAGE_WIDTH_PX = 184;
const DIAGRAM_WIDTH_PX = 148;

interface ChordVoicingPagerProps {
  symbol: string;
  setup: DiagramSetup;
}

function VoicingPages({
  pageCount,
  ...diagramProps
}: ChordVoicingPagerProps & { pageCount: number }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const scrollToPage = (index: number): void =>
    scrollRef.current?.scrollTo({ x: index * PAGE_WIDTH_PX });

  return (
    <View className="items-center gap-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label="Previous shape"
          disabled={pageIndex === 0}
          onPress={() => scrollToPage(pageIndex - 1)}
        />
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          style={{ width: PAGE_WIDTH_PX, flexGrow: 0 }}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / PAGE_WIDTH_PX))
          }
        >
          {Array.from({ length: pageCount }, (_, index) => (
            <View key={index} className="items-center" style={{ width: PAGE_WIDTH_PX }}>
              <ChordDiagram
                {...diagramProps}
                width={DIAGRAM_WIDTH_PX}
                voicingIndex={index}
                isActive
              />
            </View>
          ))}
        </ScrollView>
        <IconButton
          icon={ChevronRight}
          label="Next shape"
          disabled={pageIndex === pageCount - 1}
          onPress={() => scrollToPage(pageIndex + 1)}
        />
      </View>
      <Text variant="caption">{`Shape ${pageIndex + 1} of ${pageCount}`}</Text>
    </View>
  );
}

/** A large diagram. For guitar, the chord's other voicings are a swipe away. */
export function ChordVoicingPager(props: ChordVoicingPagerProps): ReactElement | null {
  const { symbol, setup } = props;
  if (!hasDiagrams(setup)) return null;
  const pageCount =
    setup.instrument === 'guitar' && setup.tuning ? getVoicings(symbol, setup.tuning).length : 1;
  if (pageCount > 1) return <VoicingPages key={symbol} {...props} pageCount={pageCount} />;
  return (
    <View className="items-center gap-3">
      <ChordDiagram {...props} width={DIAGRAM_WIDTH_PX} isActive />
      {setup.instrument === 'bass' && (
        <Text variant="caption">Solid dots are the bass note. Rings are chord tones.</Text>
      )}
    </View>
  );
}
