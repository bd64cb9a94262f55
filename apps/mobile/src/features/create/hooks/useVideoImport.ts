import { useMutation } from '@tanstack/react-query';

import type { LocalVideo } from '@/features/drafts';

import { importVideo, VideoRejectedError } from '../model/import-video';
import { pickVideo, type VideoLibrary } from '../model/pick-video';

type VideoSource = { library: VideoLibrary } | { recordingUri: string };

interface VideoImport {
  startImport: (source: VideoSource) => void;
  isImporting: boolean;
  errorMessage: string | null;
}

function getImportErrorMessage(error: Error): string {
  return error instanceof VideoRejectedError
    ? error.message
    : 'We couldn’t open this video. Check that your phone has free space, and try again.';
}

export function useVideoImport(onImported: (video: LocalVideo) => Promise<void>): VideoImport {
  const { mutate, isPending, error } = useMutation({
    async mutationFn(source: VideoSource) {
      const isRecording = 'recordingUri' in source;
      const uri = isRecording ? source.recordingUri : await pickVideo(source.library);
      if (uri) await onImported(await importVideo(uri, isRecording));
    },
  });
  return {
    startImport: mutate,
    isImporting: isPending,
    errorMessage: error && getImportErrorMessage(error),
  };
}
