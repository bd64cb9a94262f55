import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { applyOpacity, colors, fonts } from '@/lib/theme';

import { NOTE_WIDTH_PX } from '../model/column-widths';
import { ANNOTATION_HEIGHT_PX, getRowY, type StaffMetrics } from '../model/staff-metrics';
import type { StaffSegment } from '../model/staff-segments';
import { createStaffShapes, type GlyphRun, type StaffShapes } from '../model/staff-shapes';

const ANNOTATION_STYLES = {
  chords: { fill: colors.foreground, fontFamily: fonts.display, fontSize: 13 },
  text: { fill: colors['muted-foreground'], fontFamily: fonts.sans, fontSize: 12 },
};

export interface StaffDrawingProps {
  segment: StaffSegment;
  metrics: StaffMetrics;
  activeEventIndex?: DerivedValue<number>;
}

function renderGlyphs({ text, xs, ys }: GlyphRun, fontSize: number, color: string): ReactElement {
  return (
    <SvgText
      x={xs.join(' ')}
      y={ys.join(' ')}
      fill={color}
      fontFamily={fonts.semibold}
      fontSize={fontSize}
    >
      {text}
    </SvgText>
  );
}

function renderAnnotations(
  { annotations }: StaffSegment,
  { height }: StaffMetrics,
): ReactElement[] {
  return annotations.flatMap(({ kind, placement, words }, rowIndex) => {
    const y =
      placement === 'above'
        ? (rowIndex + 1) * ANNOTATION_HEIGHT_PX
        : height - (annotations.length - 1 - rowIndex) * ANNOTATION_HEIGHT_PX - 6;
    return words.map(({ text, x }, wordIndex) => (
      <SvgText key={`${rowIndex} ${wordIndex}`} x={x} y={y} {...ANNOTATION_STYLES[kind]}>
        {text}
      </SvgText>
    ));
  });
}

/**
 * A window over a highlighted copy of the notes. Opposite translations move the window and hold
 * the copy still, so that a new note needs no React render and no layout.
 */
function StaffCursor({
  segment,
  metrics,
  shapes,
  activeEventIndex,
}: Required<StaffDrawingProps> & { shapes: StaffShapes }): ReactElement {
  const firstEventIndex = segment.events[0]?.eventIndex ?? 0;
  const lefts = useMemo(() => segment.events.map(({ x }) => x - NOTE_WIDTH_PX / 2), [segment]);
  const left = useDerivedValue(() => lefts[activeEventIndex.get() - firstEventIndex] ?? null);
  const windowStyle = useAnimatedStyle(() => ({
    opacity: left.get() === null ? 0 : 1,
    transform: [{ translateX: left.get() ?? 0 }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(left.get() ?? 0) }],
  }));
  const margin = Math.min(NOTE_WIDTH_PX / 2 + 1, metrics.padding - 2);
  const top = metrics.top - margin;
  const height = getRowY(metrics, segment.staff.rowLabels.length - 1) + margin - top;

  return (
    <Animated.View testID="tab-cursor" style={[styles.cursor, { top, height }, windowStyle]}>
      <Animated.View
        style={[{ position: 'absolute', top: -top, width: segment.width }, contentStyle]}
      >
        <Svg width={segment.width} height={metrics.height}>
          <Path d={shapes.discPath} fill={colors.primary} />
          {renderGlyphs(shapes.glyphs, metrics.fontSize, colors['primary-foreground'])}
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

export const StaffDrawing = memo(function StaffDrawing({
  segment,
  metrics,
  activeEventIndex,
}: StaffDrawingProps): ReactElement {
  const shapes = createStaffShapes(segment, metrics);
  const hasNotes = segment.events.length > 0;
  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={segment.width} height={metrics.height}>
        <Path d={shapes.stringPath} stroke={colors.foreground} strokeOpacity={0.28} />
        <Path d={shapes.barLinePath} stroke={colors.foreground} strokeOpacity={0.55} />
        <Path d={shapes.repeatSignPath} fill={colors.foreground} />
        <Path d={shapes.techniques.path} fill="none" stroke={colors.foreground} strokeWidth={1.2} />
        {hasNotes && renderGlyphs(shapes.glyphs, metrics.fontSize, colors.foreground)}
        {shapes.techniques.labels.map(({ text, x }, index) => (
          <SvgText
            key={index}
            x={x}
            y={metrics.top - 11}
            textAnchor="middle"
            fill={colors['muted-foreground']}
            fontFamily={fonts.medium}
            fontSize={11}
          >
            {text}
          </SvgText>
        ))}
        {renderAnnotations(segment, metrics)}
      </Svg>
      {activeEventIndex && hasNotes && (
        <StaffCursor
          segment={segment}
          metrics={metrics}
          shapes={shapes}
          activeEventIndex={activeEventIndex}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    left: 0,
    width: NOTE_WIDTH_PX,
    borderRadius: NOTE_WIDTH_PX / 3,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.primary, 0.18),
  },
});
