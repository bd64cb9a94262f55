import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';

export function NotificationsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Notifications" />
    </Screen>
  );
}
