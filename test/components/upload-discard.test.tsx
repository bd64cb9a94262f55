import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { deletePost } from '@/features/player/api/post-requests';
import { listUnsavedData } from '@/features/session';

import { setOnline } from './support/connectivity';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { renderUploadQueue, waitForPublication } from './support/render-upload-queue';
import { pressButton } from './support/user-actions';

function waitForEmptyQueue() {
  return waitFor(() => expect(listUnsavedData()).toEqual([]));
}

it('never attaches the private upload of a discarded job to a post', async () => {
  const deleteUpload = mockEndpoint('deleteUpload');
  const { server, publishVideo } = await renderUploadQueue();
  setApiReachable(false);
  await publishVideo({ upload: { uploadId: 'complete', uploadUrl: 'complete' } });
  await screen.findByText('Waiting for the network · 0%');

  await pressButton('Discard upload');
  await pressButton('Discard');
  await waitFor(() => expect(listUnsavedData()).toEqual(['your unsent request to delete a post']));
  await setOnline(true);

  await waitForEmptyQueue();
  expect(server.createPost.mock.calls.map(([{ body }]) => body.uploadId)).toEqual([undefined]);
  expect(server.records).toEqual([]);
  expect(deleteUpload.mock.lastCall[0].params).toEqual({ id: 'complete' });
});

it('discards the replacement of a job whose upload expired during the confirmation', async () => {
  const { server, publishVideo, videoIds } = await renderUploadQueue();
  const finishTransfer = server.deferTransfer();
  await publishVideo();
  await waitFor(() => expect(server.sendVideo).toHaveBeenCalled());
  await pressButton('Discard upload');

  server.createPost.mockRejectedValueOnce(new ApiError('network_error', 'connection reset'));
  finishTransfer(410);
  await waitFor(() => expect(server.createPost).toHaveBeenCalledTimes(2));
  await setOnline(false);
  await pressButton('Discard');
  await setOnline(true);

  await waitForEmptyQueue();
  expect(server.records).toEqual([]);
  expect(videoIds.size).toBe(0);
});

it('deletes a post that was published during the confirmation, and its card', async () => {
  const { server, publishVideo } = await renderUploadQueue();
  const finishTransfer = server.deferTransfer();
  await publishVideo();
  await pressButton('Discard upload');

  finishTransfer();
  await waitForPublication();
  await pressButton('Discard');

  await waitFor(() => expect(server.records).toEqual([]));
  await waitForEmptyQueue();
  expect(screen.queryByRole('button', { name: 'Watch' })).toBeNull();
});

it('removes the card and the video of a failed post that is deleted in the Player', async () => {
  const { server, publishVideo, videoIds } = await renderUploadQueue();
  server.processingResult = { status: 'failed', failureCode: 'processing_failed' };
  await publishVideo();
  await screen.findByText('Your riff wasn’t published');

  await act(async () => void deletePost(server.records[0].post.id));
  await pressButton('Delete');

  await waitForEmptyQueue();
  expect(screen.queryByText('Your riff wasn’t published')).toBeNull();
  expect(videoIds.size).toBe(0);
});
