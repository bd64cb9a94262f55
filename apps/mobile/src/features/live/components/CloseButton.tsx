import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/lib/navigation';

export function CloseButton({ className }: { className: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={X}
      label="Close"
      variant="ghost"
      iconSize={26}
      className={className}
      onPress={() => navigation.goBack()}
    />
  );
}
