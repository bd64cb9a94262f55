import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { getDraft, useDraftStore } from '@/features/drafts';
import { endSession, listUnsavedData } from '@/features/session';
import { publishDraft, replaceDraft } from '@/features/uploads';

import { setOnline } from './support/connectivity';
import { setApiReachable } from './support/fake-api';
import { renderUploadQueue, waitForPublication } from './support/render-upload-queue';
import { pressButton } from './support/user-actions';

it('resumes from the server offset after a dropped connection, then deletes the local video', async () => {
  const { server, publishVideo, videoIds } = await renderUploadQueue();
  server.sendVideo.mockImplementationOnce(async ({ onProgress }) => {
    onProgress(640);
    server.records[0].offsetBytes = 600;
    throw new Error('connection reset');
  });
  await publishVideo();
  await screen.findByText('Uploading your riff · 64%');
  await waitForPublication();
  expect(server.sendVideo).toHaveBeenLastCalledWith(
    expect.objectContaining({
      offsetBytes: 600,
      headers: expect.objectContaining({ 'Upload-Offset': '600' }),
    }),
  );
  await waitFor(() => expect(videoIds.size).toBe(0));
});

it('remembers the instrument, tuning and gear of a published draft', async () => {
  const { buildDraft, publishVideo } = await renderUploadQueue();
  const setup = { instrument: 'bass', tuning: 'Drop D', gearIds: ['gear-id'] };
  await publishVideo({ details: { ...(await buildDraft()).details, ...setup } });
  expect(useDraftStore.getState().rememberedDetails).toEqual(setup);
  await waitForPublication();
});

it('waits for the network, and publishes from the background task', async () => {
  const { server, services, publishVideo } = await renderUploadQueue();
  await setOnline(false);
  await publishVideo();
  expect(screen.getByText('Waiting for the network · 0%')).toBeVisible();
  expect(services.backgroundScheduler.setTaskEnabled).toHaveBeenLastCalledWith(true);

  setApiReachable(true);
  await act(services.backgroundScheduler.defineTask.mock.calls[0][0]);
  expect(server.records[0].post.status).toBe('published');
  expect(services.backgroundScheduler.setTaskEnabled).toHaveBeenLastCalledWith(false);
});

describe('when the response of createPost is lost', () => {
  async function publishWithLostResponse() {
    const queue = await renderUploadQueue();
    queue.server.createPost.mockImplementationOnce((request) => {
      queue.server.storePost(request);
      setApiReachable(false);
      throw new ApiError('network_error', 'connection reset');
    });
    await queue.publishVideo();
    await screen.findByText('Waiting for the network · 0%');
    return queue;
  }

  it('creates one post', async () => {
    const { server } = await publishWithLostResponse();
    await setOnline(true);
    await waitForPublication();
    expect(server.records).toHaveLength(1);
  });

  it('deletes the post of a job that was discarded offline', async () => {
    const { server, videoIds } = await publishWithLostResponse();
    await pressButton('Discard upload');
    await pressButton('Discard');
    await waitFor(() => expect(videoIds.size).toBe(0));
    await setOnline(true);
    await waitFor(() => expect(server.records).toEqual([]));
    expect(server.sendVideo).not.toHaveBeenCalled();
  });
});

it('starts an expired upload again and deletes the expired post', async () => {
  const { server, publishVideo } = await renderUploadQueue();
  server.sendVideo.mockResolvedValueOnce(410);
  await publishVideo();
  await waitForPublication();
  await waitFor(() => expect(server.records.map(({ post }) => post.status)).toEqual(['published']));
});

it('uploads again when the private upload of the draft has expired', async () => {
  const { server, publishVideo } = await renderUploadQueue();
  server.createPost.mockImplementation((request) => {
    if (request.body.uploadId) throw new ApiError('not_found', 'upload expired');
    return server.storePost(request);
  });
  await publishVideo({ upload: { uploadId: 'expired', uploadUrl: 'expired' } });
  await waitForPublication();
  expect(server.records).toHaveLength(1);
});

it('does not recreate a post that was deleted during its upload', async () => {
  const { server, publishVideo, videoIds } = await renderUploadQueue();
  server.sendVideo.mockImplementationOnce(async () => {
    server.records.pop();
    return 404;
  });
  await publishVideo();
  await waitFor(() => expect(videoIds.size).toBe(0));
  expect(server.createPost).toHaveBeenCalledTimes(1);
});

it('retries failed processing without a second upload', async () => {
  const { server, publishVideo } = await renderUploadQueue();
  server.processingResult = { status: 'failed', failureCode: 'processing_failed' };
  await publishVideo();
  await pressButton('Hide details');
  expect(screen.queryByRole('alert')).toBeNull();
  await pressButton('Show details');
  await pressButton('Retry');
  await waitForPublication();
  expect(server.sendVideo).toHaveBeenCalledTimes(1);
});

it('names the fault of a bad file, and keeps the draft for another one', async () => {
  const { server, publishVideo, getCurrentRoute, videoIds } = await renderUploadQueue();
  server.processingResult = { status: 'failed', failureCode: 'truncated' };
  await publishVideo();
  await screen.findByText('This video is damaged or cut off.');
  await pressButton('Pick another video');
  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Trim', params: { shouldPickVideo: true } }),
  );
  await waitFor(() => expect(server.records).toEqual([]));
  expect(getDraft()?.details.caption).toBe('Slow blues');
  expect(videoIds.size).toBe(1);
});

it('reports an unfinished upload before sign-out, and leaves nothing of it afterwards', async () => {
  const { publishVideo, videoIds } = await renderUploadQueue();
  await setOnline(false);
  await publishVideo();
  expect(listUnsavedData()).toEqual(['an unfinished upload']);
  await act(endSession);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('Slow blues');
  expect(videoIds.size).toBe(0);
});

it('keeps the draft and queues nothing when the job cannot be stored', async () => {
  const { buildDraft } = await renderUploadQueue();
  const draft = await buildDraft();
  await replaceDraft(draft);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await act(() => expect(publishDraft(draft)).rejects.toThrow('SQLITE_FULL'));

  expect(listUnsavedData()).toEqual(['your draft']);
});

it('asks for another video when the local file is gone', async () => {
  const { server, services, publishVideo } = await renderUploadQueue();
  server.sendVideo.mockRejectedValue(new Error('File does not exist'));
  services.localMediaStore.readSizeBytes.mockResolvedValue(0);
  await publishVideo();
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The clip is no longer on this phone.',
  );
  expect(server.sendVideo).toHaveBeenCalledTimes(1);
});
