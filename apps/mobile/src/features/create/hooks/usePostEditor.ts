import { type Post, type PostDetails, postDetailsSchema } from '@riffcue/contracts';
import { useState } from 'react';

import { getErrorMessage, invalidateEndpoints, queryClient, useApiMutation } from '@/api';
import { showToast } from '@/components/ui';
import { getSyncPointsForTab, type SyncedTimeline, type TimelineMarks } from '@/features/drafts';
import { updateCachedPost } from '@/features/posts';

import { type DetailsForm, useDetailsForm } from './useDetailsForm';

interface PostEditor {
  form: DetailsForm;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  errorMessage: string | null;
  /** Returns the marks, with sync points remapped to the tab text in the form. */
  getTimeline: () => TimelineMarks;
  setTimeline: (timeline: TimelineMarks) => void;
  savePost: () => void;
}

export function usePostEditor(post: Post): PostEditor {
  const form = useDetailsForm(postDetailsSchema.parse(post));
  const { isDirty } = form.formState;
  const [editedTimeline, setEditedTimeline] = useState<SyncedTimeline>();
  const mutation = useApiMutation('updatePost', {
    onSuccess({ post: savedPost }) {
      updateCachedPost(queryClient, savedPost.id, () => savedPost);
      void invalidateEndpoints('explorePosts', 'listGearPosts');
      showToast('Changes saved', 'success');
    },
  });

  function getTimeline(): TimelineMarks {
    const timeline = editedTimeline ?? { ...post, syncedTabText: post.tabText };
    return {
      chordMarks: timeline.chordMarks,
      tabSyncPoints: getSyncPointsForTab(timeline, form.getValues('tabText')),
    };
  }

  function submitDetails(details: PostDetails): void {
    mutation.mutate({ params: { id: post.id }, body: { ...details, ...getTimeline() } });
  }

  return {
    form,
    hasUnsavedChanges: !mutation.isSuccess && (isDirty || editedTimeline !== undefined),
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
    getTimeline,
    setTimeline: (timeline) =>
      setEditedTimeline({ ...timeline, syncedTabText: form.getValues('tabText') }),
    savePost: form.handleSubmit(submitDetails),
  };
}
