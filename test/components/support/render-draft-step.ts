import type { OwnProfile } from '@riffcue/contracts';

import { createDraft, type PostDraft, useDraftStore } from '@/features/drafts';
import { startSession } from '@/features/session';

import { buildOwnProfile } from './builders';
import { renderScreen } from './render-screen';

/** Renders a step of Create for the draft of a 100 s recording. */
export async function renderDraftStep(
  Step,
  overrides: Partial<PostDraft> = {},
  user: OwnProfile = buildOwnProfile(),
) {
  await startSession({ token: 'test-token', user });
  const video = { id: 'video', fileSizeBytes: 1000, durationMs: 100_000, isRecording: true };
  useDraftStore.setState({ draft: { ...createDraft(video, user, null), ...overrides } });
  const routeNames = ['ChordEditor', 'Publish', 'EditProfile', 'Tabs'];
  return renderScreen(Step, { user, routeNames });
}
