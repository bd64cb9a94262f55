import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { cn } from '@/lib/class-names';
import type { ColorName } from '@/lib/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface RailButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  /** The text under the icon; `label` by default. */
  caption?: string;
  color?: ColorName;
  isFilled?: boolean;
}

/** An icon over a caption, for the column of actions beside a video. */
export function RailButton({
  icon,
  label,
  caption = label,
  color,
  isFilled,
  className,
  ...props
}: RailButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      haptic="impact"
      pressedScale={0.96}
      className={cn('min-h-11 min-w-14 items-center justify-center gap-0.5', className)}
      {...props}
    >
      <Icon icon={icon} size={28} strokeWidth={1.8} color={color} isFilled={isFilled} />
      <Text variant="micro" className="font-semibold" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {caption}
      </Text>
    </PressableScale>
  );
}
