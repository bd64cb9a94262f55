import { setStringAsync } from 'expo-clipboard';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { SettingsRow, showToast } from '@/components/ui';
import { getAppVersion } from '@/lib/app-info';

/** Copies the address when the phone has no mail app. */
async function composeEmail(address: string): Promise<void> {
  const subject = encodeURIComponent(`Riffcue ${getAppVersion()}`);
  try {
    await Linking.openURL(`mailto:${address}?subject=${subject}`);
  } catch {
    await setStringAsync(address);
    showToast('No mail app found, so we copied the address');
  }
}

export function ContactRow({ address }: { address: string }): ReactElement {
  return (
    <SettingsRow
      icon={Mail}
      label="Contact us"
      description={address}
      onPress={() => void composeEmail(address)}
    />
  );
}
