import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Avatar, Button, Icon, PressableScale, showToast } from '@/components/ui';
import { getServices } from '@/services';

import type { ProfileChanges } from '../api/save-profile';

interface AvatarFieldProps {
  control: Control<ProfileChanges>;
  savedAvatarUrl: string | null;
}

export function AvatarField({ control, savedAvatarUrl }: AvatarFieldProps): ReactElement {
  const { avatarPicker } = getServices();
  const { field } = useController({ control, name: 'avatarBase64' });
  const [handle, displayName, instruments] = useWatch({
    control,
    name: ['handle', 'displayName', 'instruments'],
  });
  const avatarUrl =
    field.value === undefined
      ? savedAvatarUrl
      : field.value && `data:image/jpeg;base64,${field.value}`;

  async function pickAvatar(): Promise<void> {
    try {
      const avatarBase64 = await avatarPicker.pickAvatar();
      if (avatarBase64) field.onChange(avatarBase64);
    } catch {
      showToast('Couldn’t read that photo. Try another one.', 'error');
    }
  }

  return (
    <View className="items-center gap-1">
      <PressableScale aria-label={avatarUrl ? 'Change photo' : 'Add a photo'} onPress={pickAvatar}>
        <Avatar user={{ handle, displayName, instruments, avatarUrl }} size={88} />
        {!avatarUrl && !handle && !displayName && (
          <View className="absolute inset-0 items-center justify-center">
            <Icon icon={UserRound} size={38} />
          </View>
        )}
        <View className="absolute -bottom-0.5 -right-1 h-9 w-9 items-center justify-center rounded-full border-[3px] border-background bg-foreground">
          <Icon icon={Camera} size={16} color="background" />
        </View>
      </PressableScale>
      {avatarUrl !== null && (
        <Button
          label="Remove photo"
          variant="ghost"
          size="small"
          onPress={() => field.onChange(null)}
        />
      )}
    </View>
  );
}
