import { usePreventRemove } from '@react-navigation/native';
import type { Post } from '@riffcue/contracts';
import Music from 'lucide-react-native/icons/music';
import { type ReactElement, useEffect, useState } from 'react';

import {
  Button,
  confirmDiscardChanges,
  FormLayout,
  InlineError,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
} from '@/components/ui';
import { useOwnProfile } from '@/features/session';
import { formatQuantity } from '@/lib/locale-format';
import { useAppNavigation } from '@/lib/navigation';

import { DetailsFields } from './DetailsFields';
import { FormErrorSummary } from './FormErrorSummary';
import { PostTimelineEditor } from './PostTimelineEditor';
import { usePostEditor } from '../hooks/usePostEditor';

export function EditPostForm({ post }: { post: Post }): ReactElement {
  const navigation = useAppNavigation();
  const { gear } = useOwnProfile();
  const { form, isSaved, ...editor } = usePostEditor(post);
  const [isTimelineOpen, setIsTimelineOpen] = useState(false);
  const removedGearItems = post.gearItems.filter(({ id }) => !gear.some((item) => item.id === id));

  usePreventRemove(isTimelineOpen || editor.hasUnsavedChanges, async ({ data }) => {
    if (isTimelineOpen) return setIsTimelineOpen(false);
    const isConfirmed = await confirmDiscardChanges('The post stays as it was.');
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (isTimelineOpen) {
    return (
      <PostTimelineEditor
        post={post}
        details={form.getValues()}
        initialTimeline={editor.getTimeline()}
        onChange={editor.setTimeline}
        onClose={() => setIsTimelineOpen(false)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Edit post" />
      <FormLayout
        footer={
          <>
            <FormErrorSummary control={form.control} />
            <InlineError message={editor.errorMessage} />
            <Button label="Save" isLoading={editor.isSaving} onPress={() => editor.savePost()} />
          </>
        }
      >
        <SettingsGroup>
          <SettingsRow
            icon={Music}
            label="Chords and tab timing"
            description={formatQuantity(editor.getTimeline().chordMarks.length, 'chord')}
            onPress={form.handleSubmit(() => setIsTimelineOpen(true))}
          />
        </SettingsGroup>
        <DetailsFields form={form} gearItems={[...gear, ...removedGearItems]} />
      </FormLayout>
    </Screen>
  );
}
