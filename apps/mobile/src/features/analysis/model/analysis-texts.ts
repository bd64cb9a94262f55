import type { Analysis, CreateAnalysisInput } from '@riffcue/contracts';

import { getErrorMessage, hasErrorCode } from '@/api';

import type { AnalysisProgress } from './editor-analysis';
import type { PendingStatus } from '../api/run-analysis';

type AnalysisKind = CreateAnalysisInput['kind'];

/** The share of the progress bar that the upload fills. */
const UPLOAD_FRACTION = 0.6;

export function describeUpload(uploadedFraction: number): AnalysisProgress {
  return { label: 'Uploading privately…', fraction: UPLOAD_FRACTION * uploadedFraction };
}

export function describeStatus(kind: AnalysisKind, status: PendingStatus): AnalysisProgress {
  if (status === 'queued') return { label: 'Getting ready to listen…', fraction: UPLOAD_FRACTION };
  return {
    label: kind === 'chords' ? 'Listening for chords…' : 'Listening for your tab…',
    fraction: status === 'decoding' ? 0.72 : 0.88,
  };
}

export const EMPTY_RESULT_MESSAGES: Record<AnalysisKind, string> = {
  chords: 'We hear no chords in this clip. You can still add them by hand.',
  tab: 'This tab doesn’t match what we hear. Check the tuning and capo, or tap along.',
};

export function getStatusMessage(status: Analysis['status']): string {
  return status === 'unreadable'
    ? 'We can’t read the sound in this video.'
    : 'We couldn’t listen to this clip. Try again, or carry on by hand.';
}

export function getRequestErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'network_error')
    ? 'You’re offline. Try again later, or carry on by hand.'
    : getErrorMessage(error);
}
