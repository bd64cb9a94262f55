import type { Instrument } from '@riffcue/contracts';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button, IconButton, Sheet, showToast, Text } from '@/components/ui';
import { getTabTextLabel } from '@/lib/labels';

async function copyTabText(tabText: string, label: string): Promise<void> {
  const isCopied = await setStringAsync(tabText).catch(() => false);
  if (isCopied) showToast(`${label} copied`, 'success');
  else showToast(`Couldn’t copy the ${label.toLowerCase()}`, 'error');
}

interface TabTextButtonProps {
  tabText: string;
  instrument: Instrument;
}

/** Opens the tab, lyrics or notes as their author typed them. */
export function TabTextButton({ tabText, instrument }: TabTextButtonProps): ReactElement {
  const label = getTabTextLabel(instrument);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={FileText}
        iconSize={18}
        label="Original text"
        variant="ghost"
        color="muted-foreground"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Original text" onClose={() => setIsOpen(false)}>
        <View className="gap-3">
          <Button
            label={`Copy ${label.toLowerCase()}`}
            icon={Copy}
            variant="secondary"
            size="medium"
            onPress={() => copyTabText(tabText, label)}
          />
          <View className="overflow-hidden rounded-card border border-border bg-card">
            <ScrollView horizontal tabIndex={0}>
              <Text selectable variant="mono" className="p-3">
                {tabText}
              </Text>
            </ScrollView>
          </View>
        </View>
      </Sheet>
    </>
  );
}
