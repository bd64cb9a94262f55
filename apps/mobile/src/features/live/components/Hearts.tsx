import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';

import { FloatingHeart } from './FloatingHeart';
import { useHearts } from '../hooks/useHearts';

interface HeartsProps {
  sessionId: string;
  hasButton?: boolean;
}

/** Floats the session's hearts up from the right end of the parent row. */
export function Hearts({ sessionId, hasButton = false }: HeartsProps): ReactElement {
  const { hearts, sendHeart } = useHearts(sessionId);
  return (
    <>
      <View
        testID="floating-hearts"
        pointerEvents="none"
        className="absolute bottom-[52px] right-0 w-[50px]"
      >
        {hearts.map((heart) => (
          <FloatingHeart key={heart.id} {...heart} />
        ))}
      </View>
      {hasButton && (
        <IconButton
          icon={Heart}
          label="Send a heart"
          variant="primary"
          iconSize={24}
          isFilled
          className="h-[50px] w-[50px]"
          onPress={sendHeart}
        />
      )}
    </>
  );
}
