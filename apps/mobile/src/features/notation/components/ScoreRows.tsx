import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';

import { StaffDrawing, type StaffDrawingProps } from './StaffDrawing';
import { StaffLabels } from './StaffLabels';
import { StaffPressable } from './StaffPressable';
import type { StaffLineRow } from '../model/score-layout';
import { findNearestEventIndex } from '../model/staff-segments';
import { MONOSPACE_ADVANCE_EM, wrapTextLines } from '../model/text-wrap';

/** The size of the `mono` text variant. */
const TEXT_FONT_SIZE_PX = 13;

interface StaffLineProps extends Pick<StaffDrawingProps, 'activeEventIndex'> {
  row: StaffLineRow;
  top: number;
  onEventPress?: (eventIndex: number) => void;
}

export const StaffLine = memo(function StaffLine({
  row: { segment, metrics, label },
  top,
  activeEventIndex,
  onEventPress,
}: StaffLineProps): ReactElement {
  const pressNearestEvent = (x: number): void => {
    const eventIndex = findNearestEventIndex(segment, x);
    if (eventIndex !== undefined) onEventPress?.(eventIndex);
  };
  return (
    <View style={{ position: 'absolute', top, flexDirection: 'row', height: metrics.height }}>
      <StaffLabels staff={segment.staff} metrics={metrics} />
      <StaffPressable aria-label={label} onPressAt={onEventPress && pressNearestEvent}>
        <StaffDrawing segment={segment} metrics={metrics} activeEventIndex={activeEventIndex} />
      </StaffPressable>
    </View>
  );
});

interface ScoreTextProps {
  lines: readonly string[];
  width: number;
}

export const ScoreText = memo(function ScoreText({ lines, width }: ScoreTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.floor(width / (TEXT_FONT_SIZE_PX * MONOSPACE_ADVANCE_EM * fontScale));
  return (
    <Text variant="mono" className="py-2 text-muted-foreground">
      {wrapTextLines(lines, columnCount).map(({ text, isChordLine }, index) => {
        const content = index === 0 ? text : `\n${text}`;
        return isChordLine ? (
          <Text key={index} variant="inline" className="text-foreground">
            {content}
          </Text>
        ) : (
          content
        );
      })}
    </Text>
  );
});
