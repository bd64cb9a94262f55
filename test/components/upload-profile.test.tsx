import { screen, waitFor } from '@testing-library/react-native';

import { PlayerScreen } from '@/features/player';
import { ProfileScreen } from '@/features/profile';
import { listUnsavedData } from '@/features/session';
import { UploadStatusCards } from '@/features/uploads';

import { buildPage, buildPost } from './support/builders';
import { setOnline } from './support/connectivity';
import { mockEndpoint } from './support/fake-api';
import { assertNoBareText } from './support/native-tree';
import { renderUploadQueue } from './support/render-upload-queue';
import { pressButton } from './support/user-actions';

function findTile(statusLabel: string) {
  return screen.findByRole('button', { name: new RegExp(`^Slow blues.*${statusLabel}$`) });
}

/** Renders the profile during an upload that lasts until finishTransfer is called. */
async function renderUploadingProfile() {
  const listUserPosts = mockEndpoint('listUserPosts', () => buildPage([]));
  const { server, publishVideo } = await renderUploadQueue(() => (
    <>
      <UploadStatusCards />
      <ProfileScreen />
    </>
  ));
  listUserPosts.mockImplementation(() =>
    buildPage(server.records.map(({ post }) => ({ ...post }))),
  );
  const finishTransfer = server.deferTransfer();
  await publishVideo();
  await findTile('Uploading');
  return { server, listUserPosts, finishTransfer };
}

it('changes the profile tile together with the status card', async () => {
  const { server, listUserPosts, finishTransfer } = await renderUploadingProfile();
  server.processingResult = { status: 'processing' };
  listUserPosts.mockImplementation(() => new Promise(() => undefined));

  finishTransfer();
  await screen.findByText('Processing your riff');
  expect(await findTile('Processing')).toBeVisible();
  expect(listUnsavedData()).toEqual(['this phone’s copy of a clip that’s being published']);
});

it('marks the tile of a refused upload, and removes it with a discard while offline', async () => {
  const { server, finishTransfer } = await renderUploadingProfile();

  finishTransfer(413);
  expect(await findTile('Not posted')).toBeVisible();
  expect(server.records[0].post.status).toBe('uploading');
  assertNoBareText();

  await setOnline(false);
  for (const name of ['Discard upload', 'Discard']) await pressButton(name);
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('offers the recovery of a failed job on the screen of its post', async () => {
  const post = buildPost({ status: 'uploading' });
  const { server, publishVideo, getCurrentRoute } = await renderUploadQueue(({ navigation }) => (
    <PlayerScreen navigation={navigation} route={{ params: { postId: post.id } }} />
  ));
  server.records.push({ post, fileSizeBytes: 1000, offsetBytes: 0 });
  server.createPost.mockReturnValue({ post, uploadUrl: post.id });
  server.sendVideo.mockResolvedValueOnce(413);
  await publishVideo();

  expect(await screen.findByText('This wasn’t published')).toBeOnTheScreen();
  expect(screen.getByText('That’s too large to send.')).toBeOnTheScreen();
  await pressButton('Edit post');
  await waitFor(() => expect(listUnsavedData()).toEqual(['your draft']));
  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Trim' }));
  expect(screen.UNSAFE_queryByType(PlayerScreen)).toBeNull();
});
