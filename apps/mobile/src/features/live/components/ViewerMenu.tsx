import type { LiveSession } from '@riffcue/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui';
import { SafetyActionSheet } from '@/features/safety';
import { useAppNavigation } from '@/lib/navigation';

interface ViewerMenuProps {
  session: LiveSession;
  className: string;
}

export function ViewerMenu({ session, className }: ViewerMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Stream options"
        variant="ghost"
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <SafetyActionSheet
        title="Stream options"
        target={{ type: 'live_session', id: session.id, owner: session.host }}
        onBlocked={navigation.goBack}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
