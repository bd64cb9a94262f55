import type { UserSummary } from '@riffcue/contracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { applyOpacity, instrumentGradients } from '@/lib/theme';

/** Tints the top of the screen with the colour of the user's first instrument. */
export function ProfileBackdrop({ user }: { user: UserSummary }): ReactElement {
  const [color] = instrumentGradients[user.instruments[0] ?? 'other'];
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.48), applyOpacity(color, 0)]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: 240 }}
    />
  );
}
