import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { formatCompactCount } from '@/lib/format';
import { formatQuantity } from '@/lib/locale-format';

interface ViewerCountProps {
  count: number;
  onPress?: () => void;
}

export function ViewerCount({ count, onPress }: ViewerCountProps): ReactElement {
  const label = formatQuantity(count, 'viewer');
  const chipProps = { icon: Eye, label: formatCompactCount(count), variant: 'overlay' } as const;
  if (onPress) return <Chip {...chipProps} aria-label={label} onPress={onPress} />;
  return (
    <View accessible role="img" aria-label={label}>
      <Chip {...chipProps} size="small" />
    </View>
  );
}
