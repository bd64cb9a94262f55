import type { ReactElement } from 'react';

import { useOwnProfile } from '@/features/session';
import type { ScreenProps } from '@/lib/navigation';

import { OtherProfileView } from '../components/OtherProfileView';
import { OwnProfileView } from '../components/OwnProfileView';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>): ReactElement {
  const { userId } = route.params;
  const isOwnProfile = useOwnProfile().id === userId;
  return isOwnProfile ? <OwnProfileView isTab={false} /> : <OtherProfileView userId={userId} />;
}
