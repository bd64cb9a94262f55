import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui';
import { formatClockTime } from '@/lib/format';

import type { Playback } from '../hooks/usePlayback';
import { useQuantizedPosition } from '../hooks/useQuantizedPosition';

interface PlaybackTimeProps extends Pick<ComponentProps<typeof Text>, 'variant' | 'className'> {
  playback: Playback;
  hasTenths?: boolean;
}

export function PlaybackTime({
  playback,
  hasTenths = false,
  variant = 'caption',
  className,
}: PlaybackTimeProps): ReactElement {
  const positionMs = useQuantizedPosition(playback.positionMs, hasTenths ? 100 : 1000);
  return (
    <Text variant={variant} className={className} style={{ fontVariant: ['tabular-nums'] }}>
      {formatClockTime(positionMs, hasTenths ? 1 : 0)}
    </Text>
  );
}
