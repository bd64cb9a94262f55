import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '@/lib/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0, position: 'relative' }}
    />
  );
}
