import { Image } from 'expo-image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { confirmAction, IconButton, PressableScale, Text } from '@/components/ui';
import { getTrimmedDurationMs, getTrimmedTimeline, type PostDraft } from '@/features/drafts';
import { replaceDraft } from '@/features/uploads';
import { formatClockTime } from '@/lib/format';
import { getTabTextLabel } from '@/lib/labels';
import { formatQuantity } from '@/lib/locale-format';
import { useAppNavigation } from '@/lib/navigation';

import { useLocalVideoUri, useVideoFrames } from '../hooks/useLocalVideo';

async function confirmDiscard(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Discard your draft?',
    message: 'Its clip, caption, chords and tab will be deleted from Riffcue.',
    confirmLabel: 'Discard',
  });
  if (isConfirmed) await replaceDraft(null);
}

export function DraftCard({ draft }: { draft: PostDraft }): ReactElement {
  const navigation = useAppNavigation();
  const [frame] = useVideoFrames(useLocalVideoUri(draft.video.id), 0, draft.video.durationMs, 1);
  const chordCount = getTrimmedTimeline(draft).chordMarks.length;
  const facts = [
    formatClockTime(getTrimmedDurationMs(draft)),
    chordCount > 0 && formatQuantity(chordCount, 'chord'),
    draft.details.tabText && getTabTextLabel(draft.details.instrument),
  ];

  return (
    <View className="flex-row items-center rounded-card border border-primary/30 bg-primary/5 pr-1.5">
      <PressableScale
        aria-label="Continue your draft"
        pressedScale={0.98}
        className="flex-1 flex-row items-center gap-3 p-2.5"
        onPress={() => navigation.navigate('Trim')}
      >
        <View className="h-16 w-12 overflow-hidden rounded-control bg-muted">
          <Image source={frame} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        </View>
        <View className="flex-1">
          <Text variant="subheading" className="text-primary">
            Continue your draft
          </Text>
          {draft.details.caption ? <Text numberOfLines={1}>{draft.details.caption}</Text> : null}
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
      </PressableScale>
      <IconButton
        icon={Trash2}
        label="Discard draft"
        variant="ghost"
        color="muted-foreground"
        onPress={confirmDiscard}
      />
    </View>
  );
}
