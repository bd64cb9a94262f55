import type { UserSummary } from '@riffcue/contracts';
import * as AvatarPrimitive from '@rn-primitives/avatar';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { cn } from '@/lib/class-names';
import { getInitials } from '@/lib/format';

import { InstrumentGradient } from './InstrumentGradient';
import { LiveBadge } from './LiveBadge';
import { Text } from './Text';

const LIVE_RING_INSET_PX = 4;
const MIN_LIVE_BADGE_AVATAR_SIZE_PX = 56;

interface AvatarProps {
  user: Pick<UserSummary, 'handle' | 'displayName' | 'avatarUrl' | 'instruments'>;
  size?: number;
  /** Draws the live ring within `size`, and on a large avatar the badge too. */
  isLive?: boolean;
}

/** A decorative photo over the user's initials. The control around it carries the name. */
export function Avatar({ user, size = 44, isLive = false }: AvatarProps): ReactElement {
  const { handle, displayName, avatarUrl, instruments } = user;
  const imageSize = isLive ? size - 2 * LIVE_RING_INSET_PX : size;
  const fontSize = Math.max(11, Math.round(imageSize * 0.36));
  // The primitive reloads the image whenever the identity of `source` changes.
  const source = useMemo(() => (avatarUrl ? { uri: avatarUrl } : null), [avatarUrl]);

  return (
    <View
      className={cn('items-center justify-center rounded-full', isLive && 'border-2 border-live')}
      style={{ width: size, height: size }}
    >
      <AvatarPrimitive.Root
        aria-hidden
        alt=""
        className="items-center justify-center overflow-hidden rounded-full"
        style={{ width: imageSize, height: imageSize }}
      >
        <InstrumentGradient instrument={instruments[0] ?? 'guitar'} />
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
          {getInitials(displayName) || getInitials(handle)}
        </Text>
        {source && <AvatarPrimitive.Image source={source} style={StyleSheet.absoluteFill} />}
      </AvatarPrimitive.Root>
      {isLive && size >= MIN_LIVE_BADGE_AVATAR_SIZE_PX && (
        <LiveBadge className="absolute -bottom-2" />
      )}
    </View>
  );
}
