import type { Post } from '@riffcue/contracts';
import { formatChordSymbol, hasDiagrams, parseTuning, type Tuning } from '@riffcue/music';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup, Text } from '@/components/ui';
import { TabPanel, TabTextButton } from '@/features/notation';
import type { Playback } from '@/features/playback';
import {
  DiagramInstrumentPicker,
  type PanelView,
  updatePlayerPreferences,
  usePlayerPreferences,
} from '@/features/preferences';
import { cn } from '@/lib/class-names';
import { formatCapo, getTabTextLabel } from '@/lib/labels';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { ChordCardList } from './ChordCardList';
import { VoicingsButton } from './VoicingsButton';
import type { PracticeChords } from '../../model/practice-chords';

const CHORD_VIEW_OPTIONS: { value: PanelView; label: string }[] = [
  { value: 'both', label: 'Both' },
  { value: 'chords', label: 'Chords' },
];
const CONTENT_HEIGHTS_PX = { regular: 276, compact: 180 };

interface SetupLabelProps {
  tuning: Tuning | null;
  capoFret: number;
}

function SetupLabel({ tuning, capoFret }: SetupLabelProps): ReactElement {
  const separator = useIsNarrowLayout() ? '' : '\u2009';
  const stringNames = tuning?.stringNames.map(formatChordSymbol).join(separator);
  return (
    <View pointerEvents="none" className="-mr-2 flex-1 items-end pl-1">
      {[stringNames, capoFret > 0 && formatCapo(capoFret)].map(
        (line) =>
          line && (
            <Text
              key={line}
              allowFontScaling={false}
              variant="micro"
              numberOfLines={1}
              className="text-muted-foreground"
            >
              {line}
            </Text>
          ),
      )}
    </View>
  );
}

interface PanelNotationProps {
  post: Post;
  playback: Playback;
  chords: PracticeChords;
}

export const PanelNotation = memo(function PanelNotation({
  post: { instrument, tuning, capoFret, tabText, tabSyncPoints },
  playback,
  chords,
}: PanelNotationProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();
  const preferredView = usePlayerPreferences((preferences) => preferences.panelView);
  const hasChords = chords.marks.length > 0;
  if (!hasChords && !tabText) {
    return (
      <View className="gap-0.5 px-4 py-1">
        <Text variant="subheading">No chords or tab on this one</Text>
        <Text variant="caption">Slow it down and loop a part to learn it by ear.</Text>
      </View>
    );
  }

  const tabLabel = getTabTextLabel(instrument);
  const onlyView = hasChords ? 'chords' : 'tab';
  const view = hasChords && tabText ? preferredView : onlyView;
  const canDrawChords = hasChords && hasDiagrams(chords.setup);
  const sharedCardSize = isCompact || !canDrawChords ? 'small' : 'regular';
  const heightPx = CONTENT_HEIGHTS_PX[isCompact ? 'compact' : 'regular'];
  const hasNamesOnly = view === 'chords' && !canDrawChords;
  // The viewer's capo and instrument change the chords, but never the tab.
  const shownSetup =
    view === 'tab'
      ? { tuning: parseTuning(tuning, instrument), capoFret }
      : { tuning: chords.setup.tuning, capoFret: chords.capoFret };

  return (
    <>
      <View
        className={cn(
          '-mt-1 mb-1.5 min-h-11 flex-row items-center pl-4 pr-6',
          (canDrawChords || tabText) && 'pr-0.5',
        )}
      >
        {hasChords && tabText ? (
          <ChipGroup<PanelView>
            label="Notation"
            options={[...CHORD_VIEW_OPTIONS, { value: 'tab', label: tabLabel }]}
            size={isCompact || isNarrow ? 'small' : 'medium'}
            className="flex-nowrap gap-1"
            value={view}
            onChange={(panelView) => updatePlayerPreferences({ panelView })}
          />
        ) : (
          <Text variant="heading">{hasChords ? 'Chords' : tabLabel}</Text>
        )}
        <SetupLabel {...shownSetup} />
        {canDrawChords && <VoicingsButton playback={playback} chords={chords} />}
        {tabText ? <TabTextButton tabText={tabText} instrument={instrument} /> : null}
      </View>
      <View
        className={isCompact ? 'gap-1.5' : 'gap-2.5'}
        // A fixed height keeps the video still when the view changes.
        style={!hasNamesOnly && (hasChords ? { height: heightPx } : { maxHeight: heightPx })}
      >
        {view !== 'tab' && (
          <ChordCardList
            playback={playback}
            chords={chords}
            size={view === 'chords' ? 'large' : sharedCardSize}
          />
        )}
        {hasNamesOnly && (
          <Text variant="caption" className="px-4">
            No diagrams for this tuning.
          </Text>
        )}
        {view === 'chords' && !isCompact && (
          <View className="px-4 py-1">
            <DiagramInstrumentPicker />
          </View>
        )}
        {view !== 'chords' && tabText ? (
          <View className="shrink grow px-4">
            <TabPanel
              tabText={tabText}
              syncPoints={tabSyncPoints}
              positionMs={playback.positionMs}
              onSeek={playback.seekTo}
              hasFixedHeight={hasChords}
            />
          </View>
        ) : null}
      </View>
    </>
  );
});
