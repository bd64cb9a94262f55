import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** `tab` has a large title and no back button; `overlay` stands on a video or gradient. */
  variant?: 'stack' | 'tab' | 'overlay';
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  /** The trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'stack',
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View pointerEvents="box-none" className="min-h-[64px] flex-row items-center gap-3 px-4 py-2.5">
      {variant !== 'tab' && (
        <IconButton
          icon={ArrowLeft}
          label="Back"
          variant={variant === 'overlay' ? 'overlay' : 'card'}
          onPress={() => (onBack ?? navigation.goBack)()}
        />
      )}
      <View pointerEvents="none" className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'title' : 'heading'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
