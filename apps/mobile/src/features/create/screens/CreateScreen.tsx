import { MAX_FILE_SIZE_MB } from '@riffcue/contracts';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import {
  Button,
  InlineError,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  Spinner,
  Text,
} from '@/components/ui';
import { useDraft } from '@/features/drafts';
import { confirmDraftReplacement } from '@/features/uploads';
import type { TabScreenProps } from '@/lib/navigation';
import { useBottomInset } from '@/lib/useBottomInset';

import { DraftCard } from '../components/DraftCard';
import { RecordTile } from '../components/RecordTile';
import { useStartDraft } from '../hooks/useStartDraft';
import { useVideoImport } from '../hooks/useVideoImport';
import type { VideoLibrary } from '../model/pick-video';

export function CreateScreen({ navigation }: TabScreenProps<'Create'>): ReactElement {
  const bottomInset = useBottomInset();
  const draft = useDraft();
  const startDraft = useStartDraft();
  const { startImport, isImporting, errorMessage } = useVideoImport(async (video) => {
    await startDraft(video);
    navigation.navigate('Trim');
  });

  async function openCamera(): Promise<void> {
    if (await confirmDraftReplacement()) navigation.navigate('Capture');
  }

  async function openLibrary(library: VideoLibrary): Promise<void> {
    if (await confirmDraftReplacement()) startImport({ library });
  }

  return (
    <Screen>
      <ScreenHeader title="Create" variant="tab">
        {isImporting && (
          <>
            <Text variant="caption">Opening your video</Text>
            <Spinner color="primary" />
          </>
        )}
      </ScreenHeader>
      <InlineError message={errorMessage} className="px-4 pb-3" />
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}>
        <View className="grow gap-4 px-4 pb-5">
          {draft && <DraftCard draft={draft} />}
          <RecordTile onPress={openCamera} />
          <SettingsGroup title="Use a video you have">
            <SettingsRow
              icon={Images}
              label="Pick from Photos"
              description="Sent in its original quality"
              onPress={() => openLibrary('photos')}
            />
            <SettingsRow
              icon={FolderOpen}
              label="Pick from Files"
              description={`MP4 or MOV, up to ${MAX_FILE_SIZE_MB} MB`}
              onPress={() => openLibrary('files')}
            />
          </SettingsGroup>
          <View className="flex-row items-center gap-3 rounded-card border border-live/30 bg-live/10 p-4">
            <View className="flex-1">
              <Text variant="subheading">Play live</Text>
              <Text variant="caption">Jam for your followers</Text>
            </View>
            <Button
              label="Go Live"
              icon={Radio}
              variant="live"
              size="medium"
              onPress={() => navigation.navigate('LiveSetup')}
            />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
