import { useShallow } from 'zustand/react/shallow';

import { isJobVisible, type UploadJob } from '../model/upload-job';
import { useUploadStore } from '../store/upload-store';

export function useUploadJobs(): UploadJob[] {
  return useUploadStore(useShallow((state) => Object.values(state.jobById).filter(isJobVisible)));
}
