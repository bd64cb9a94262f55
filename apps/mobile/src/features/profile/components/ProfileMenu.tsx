import type { User } from '@riffcue/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { IconButton, type SheetAction } from '@/components/ui';
import { shareUser } from '@/features/posts';
import { SafetyActionSheet } from '@/features/safety';
import { useAppNavigation } from '@/lib/navigation';

/** The actions on another user's profile. */
export function ProfileMenu({ user }: { user: User }): ReactElement {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions: SheetAction[] = [
    { label: 'Share profile', icon: Share2, onPress: () => shareUser(user) },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More options"
        variant="overlay"
        onPress={() => setIsOpen(true)}
      />
      <SafetyActionSheet
        title={`@${user.handle}`}
        actions={actions}
        target={{ type: 'user', id: user.id, owner: user }}
        onBlocked={navigation.goBack}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
