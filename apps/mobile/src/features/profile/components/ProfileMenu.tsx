import type { User } from '@riffcue/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { shareUser } from '@/features/posts';

/** The actions on another user's profile. */
export function ProfileMenu({ user }: { user: User }): ReactElement {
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
      <ActionSheet
        title={`@${user.handle}`}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
