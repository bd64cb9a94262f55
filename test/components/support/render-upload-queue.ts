import { act, screen } from '@testing-library/react-native';

import { createDraft, type PostDraft } from '@/features/drafts';
import { publishDraft, startUploadQueue, UploadStatusCards } from '@/features/uploads';

import { createFakeUploadServer } from './fake-upload-server';
import { renderScreen } from './render-screen';

/** Starts the upload queue against a fake server. Component must include UploadStatusCards. */
export async function renderUploadQueue(Component = UploadStatusCards) {
  const server = createFakeUploadServer();
  const { services, user, getCurrentRoute } = await renderScreen(Component, {
    services: { uploadTransport: { sendVideo: server.sendVideo } },
    routeNames: ['Trim'],
  });
  await act(async () => startUploadQueue());

  async function buildDraft(overrides: Partial<PostDraft> = {}) {
    const id = await services.localMediaStore.storeVideo();
    const video = { id, fileSizeBytes: 1000, durationMs: 20_000, isRecording: true };
    const draft = createDraft(video, user, null);
    return { ...draft, details: { ...draft.details, caption: 'Slow blues' }, ...overrides };
  }

  async function publishVideo(overrides?: Partial<PostDraft>) {
    const draft = await buildDraft(overrides);
    await act(() => publishDraft(draft));
  }

  const { videoIds } = services.localMediaStore;
  return { server, services, buildDraft, publishVideo, getCurrentRoute, videoIds };
}

export function waitForPublication() {
  return screen.findByText('Your riff is published', { includeHiddenElements: true });
}
