import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors, instrumentGradients } from '@/lib/theme';

const WIDTH = 390;
const HEIGHT = 500;
const NECK = { x: -340, y: -72, width: 720, height: 144 };
const SCALE_LENGTH = 1500;
const [SHADE_COLOR, GLOW_COLOR] = instrumentGradients.guitar;

function getFretX(fret: number): number {
  return NECK.x + SCALE_LENGTH * (1 - 2 ** (-fret / 12));
}

/** A guitar neck under a stage light, fading into the background at its bottom edge. */
export function StageBackdrop(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="stage-glow" cx="80%" cy="22%" r="85%">
          <Stop offset="0" stopColor={GLOW_COLOR} stopOpacity={0.55} />
          <Stop offset="1" stopColor={GLOW_COLOR} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id="stage-shade" cx="0%" cy="60%" r="55%">
          <Stop offset="0" stopColor={SHADE_COLOR} stopOpacity={0.3} />
          <Stop offset="1" stopColor={SHADE_COLOR} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="stage-fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.5" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.98" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill="url(#stage-glow)" />
      <Rect width={WIDTH} height={HEIGHT} fill="url(#stage-shade)" />
      <G transform="translate(195 252) rotate(-32)">
        <Rect {...NECK} fill={colors.background} />
        <Rect {...NECK} fill={SHADE_COLOR} opacity={0.09} />
        {Array.from({ length: 12 }, (_, fret) => (
          <Line
            key={fret}
            x1={getFretX(fret)}
            x2={getFretX(fret)}
            y1={NECK.y}
            y2={-NECK.y}
            stroke={colors['muted-foreground']}
            strokeOpacity={0.4}
            strokeWidth={3.5}
          />
        ))}
        {[3, 5, 7, 9].map((fret) => (
          <Circle
            key={fret}
            cx={getFretX(fret - 0.5)}
            r={7}
            fill={colors['muted-foreground']}
            opacity={0.4}
          />
        ))}
        {Array.from({ length: 6 }, (_, stringIndex) => (
          <Rect
            key={stringIndex}
            x={NECK.x}
            y={NECK.y + 11 + 24 * stringIndex}
            width={NECK.width}
            height={2.8 - 0.35 * stringIndex}
            fill={colors.primary}
            opacity={0.42}
          />
        ))}
      </G>
      <Rect width={WIDTH} height={HEIGHT} fill="url(#stage-fade)" />
    </Svg>
  );
}
