import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, IconTile, PressableScale, Text } from '@/components/ui';
import { updatePlayerPreferences, usePlayerPreferences } from '@/features/preferences';
import { useOwnProfile } from '@/features/session';

/** Invites a user without posts to create one, until they do or dismiss it. */
export function FirstPostPrompt({ onPress }: { onPress: () => void }): ReactElement | null {
  const { postCount } = useOwnProfile();
  const isDismissed = usePlayerPreferences((preferences) => preferences.isFirstPostPromptDismissed);
  if (postCount > 0 || isDismissed) return null;
  return (
    <View className="mx-4 mb-2.5 flex-row items-center rounded-card border border-primary/25 bg-card/90">
      <PressableScale
        aria-label="Post your first jam"
        haptic="impact"
        pressedScale={0.98}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3"
        onPress={onPress}
      >
        <IconTile icon={Video} color="primary" />
        <View className="flex-1">
          <Text variant="subheading">Post your first jam</Text>
          <Text variant="caption">A few bars are enough.</Text>
        </View>
      </PressableScale>
      <IconButton
        icon={X}
        label="Not now"
        variant="ghost"
        color="muted-foreground"
        iconSize={18}
        onPress={() => updatePlayerPreferences({ isFirstPostPromptDismissed: true })}
      />
    </View>
  );
}
