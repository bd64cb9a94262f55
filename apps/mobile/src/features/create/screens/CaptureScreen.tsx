import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CapturePermissionGate } from '@/components/CapturePermissionGate';
import { HeaderScrim, InlineError, Screen, ScreenHeader, Spinner } from '@/components/ui';
import { getDraft } from '@/features/drafts';
import { confirmDraftReplacement } from '@/features/uploads';
import type { ScreenProps } from '@/lib/navigation';

import { Recorder } from '../components/Recorder';
import { useStartDraft } from '../hooks/useStartDraft';
import { useVideoImport } from '../hooks/useVideoImport';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const startDraft = useStartDraft();
  const [confirmedVideoId] = useState(getDraft()?.video.id);
  const { startImport, isImporting, errorMessage } = useVideoImport(async (video) => {
    // A failed upload can become the draft after the user agreed to replace an earlier one.
    if (getDraft()?.video.id !== confirmedVideoId && !(await confirmDraftReplacement())) return;
    await startDraft(video);
    navigation.replace('Trim');
  });

  return (
    <Screen edges={[]}>
      <CapturePermissionGate purpose="record you playing">
        <Recorder
          isDisabled={isImporting}
          onRecorded={(recordingUri) => startImport({ recordingUri })}
        />
      </CapturePermissionGate>
      <HeaderScrim />
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ top }}>
        <ScreenHeader variant="overlay">{isImporting && <Spinner color="white" />}</ScreenHeader>
        <InlineError message={errorMessage} className="mx-4 rounded-control bg-card p-3" />
      </View>
    </Screen>
  );
}
