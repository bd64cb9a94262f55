import type { ReactElement } from 'react';

import { OwnProfileView } from '../components/OwnProfileView';

export function ProfileScreen(): ReactElement {
  return <OwnProfileView isTab />;
}
