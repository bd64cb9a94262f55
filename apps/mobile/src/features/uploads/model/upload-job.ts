import { randomUUID } from 'expo-crypto';

import type { PostDraft } from '@/features/drafts';

export interface UploadFailure {
  /** User-facing. */
  message: string;
  recovery: 'retry' | 'replace_video' | 'edit_draft';
}

type UploadJobState =
  /** No request has left the device yet. */
  | { status: 'queued' }
  | { status: 'uploading' }
  | { status: 'processing' }
  /** The user asked for another attempt after a failure. */
  | { status: 'retrying' }
  | { status: 'failed'; failure: UploadFailure }
  /** Hidden from the user, and kept until the server has deleted the post. */
  | { status: 'discarded' };

export interface UploadJob {
  /** Also the Idempotency-Key, so that a repeated request creates no second post. */
  id: string;
  draft: PostDraft;
  post: { id: string; uploadUrl: string } | null;
  state: UploadJobState;
}

export function createUploadJob(draft: PostDraft): UploadJob {
  return { id: randomUUID(), draft, post: null, state: { status: 'queued' } };
}

/** Returns whether job advances without the user's help. */
export function isJobRunnable(job: UploadJob): boolean {
  return job.state.status !== 'failed';
}

export function isJobVisible(job: UploadJob): boolean {
  return job.state.status !== 'discarded';
}
