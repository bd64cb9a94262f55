import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Metronome from 'lucide-react-native/icons/metronome';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, IconButton, Text } from '@/components/ui';
import type { LoopRange } from '@/features/playback';
import { updatePlayerPreferences, usePlayerPreferences } from '@/features/preferences';
import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { type LoopEdge, type LoopGrid, stepLoopEdge } from '../../model/loop-grid';

const EDGE_NAMES = {
  startMs: { letter: 'A', label: 'Loop start' },
  endMs: { letter: 'B', label: 'Loop end' },
};

interface LoopControlsProps {
  grid: LoopGrid;
  loopRange: LoopRange;
  onChange: (loopRange: LoopRange) => void;
}

function EdgeStepper({
  grid,
  loopRange,
  onChange,
  edge,
}: LoopControlsProps & { edge: LoopEdge }): ReactElement {
  function renderStepButton(direction: -1 | 1): ReactElement {
    const steppedRange = stepLoopEdge(grid, loopRange, edge, direction);
    return (
      <IconButton
        icon={direction < 0 ? ChevronLeft : ChevronRight}
        label={`${EDGE_NAMES[edge].label} ${direction < 0 ? 'earlier' : 'later'}`}
        variant="ghost"
        disabled={!steppedRange}
        onPress={() => steppedRange && onChange(steppedRange)}
      />
    );
  }
  return (
    <View className="flex-row items-center">
      <View className="absolute inset-x-1.5 inset-y-[7px] rounded-full bg-muted" />
      {renderStepButton(-1)}
      <Text aria-hidden variant="subheading" className="text-primary">
        {EDGE_NAMES[edge].letter}
      </Text>
      {renderStepButton(1)}
    </View>
  );
}

/** Moves either edge of the loop range by one chord or bar: the alternative to dragging it. */
export function LoopControls(props: LoopControlsProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const hasCountIn = usePlayerPreferences((preferences) => preferences.hasCountIn);
  return (
    <View className="-mx-1.5 flex-row items-center justify-between">
      <EdgeStepper edge="startMs" {...props} />
      <Chip
        icon={isNarrow ? undefined : Metronome}
        label="Count-in"
        variant="outline"
        size="small"
        className="shrink"
        isSelected={hasCountIn}
        onPress={() => updatePlayerPreferences({ hasCountIn: !hasCountIn })}
      />
      <EdgeStepper edge="endMs" {...props} />
    </View>
  );
}
