import type { ReactElement } from 'react';

import { Button } from '@/components/ui';

import { useJobActions } from '../hooks/useJobActions';
import type { UploadFailure, UploadJob } from '../model/upload-job';

const RECOVERY_LABELS: Record<UploadFailure['recovery'], string> = {
  retry: 'Retry',
  replace_video: 'Pick another video',
  edit_draft: 'Edit post',
};

interface RecoveryButtonProps {
  job: UploadJob;
  failure: UploadFailure;
  isOnPostScreen?: boolean;
}

export function RecoveryButton({
  job,
  failure,
  isOnPostScreen = false,
}: RecoveryButtonProps): ReactElement {
  const { recoverJob } = useJobActions(job);
  return (
    <Button
      label={RECOVERY_LABELS[failure.recovery]}
      size={isOnPostScreen ? 'pill' : 'small'}
      onPress={() => recoverJob(failure, isOnPostScreen)}
    />
  );
}
