import { StackActions } from '@react-navigation/native';

import { confirmAction } from '@/components/ui';
import { useAppNavigation } from '@/lib/navigation';

import { confirmDraftReplacement } from '../components/confirm-draft-replacement';
import type { UploadFailure, UploadJob } from '../model/upload-job';
import { discardJob, restoreJobDraft, retryJob } from '../queue/upload-queue';

interface JobActions {
  confirmDiscard: () => Promise<void>;
  /** isOnPostScreen closes the current screen when the job's post turns back into a draft. */
  recoverJob: (failure: UploadFailure, isOnPostScreen: boolean) => Promise<void>;
}

export function useJobActions(job: UploadJob): JobActions {
  const navigation = useAppNavigation();
  return {
    async confirmDiscard() {
      const isConfirmed = await confirmAction({
        title: 'Discard this post?',
        message: 'Its clip, caption, chords and tab will be deleted from Riffcue.',
        confirmLabel: 'Discard',
      });
      if (isConfirmed) await discardJob(job);
    },

    async recoverJob({ recovery }, isOnPostScreen) {
      if (recovery === 'retry') return retryJob(job);
      if (!(await confirmDraftReplacement())) return;
      await restoreJobDraft(job);
      const params = { shouldPickVideo: recovery === 'replace_video' };
      if (isOnPostScreen) navigation.dispatch(StackActions.popTo('Trim', params));
      else navigation.navigate('Trim', params, { pop: true });
    },
  };
}
