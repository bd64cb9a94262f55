import type { ReactElement } from 'react';

import { PressableScale, Text } from '@/components/ui';

interface AuthLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

export function AuthLink({ prompt, label, onPress }: AuthLinkProps): ReactElement {
  return (
    <PressableScale className="min-h-11 justify-center" onPress={onPress}>
      <Text variant="muted" className="text-center text-[14px]">
        {prompt}{' '}
        <Text variant="inline" className="font-semibold text-primary">
          {label}
        </Text>
      </Text>
    </PressableScale>
  );
}
