import type { Page } from '@playwright/test';

import type { AppServer } from '../support/browser/app-server';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';
import { expect, test } from './support/fixtures';
import { getButton, selectTab } from './support/page-helpers';

async function createFollowedPost(server: AppServer) {
  const [author, viewer] = await Promise.all([createTestUser(server), createTestUser(server)]);
  await viewer.api.followUser({ params: { id: author.id } });
  const post = await publishTestPost(author, {
    caption: 'Walking bass',
    chordMarks: [{ atMs: 0, chord: 'Am' }],
  });
  const params = { id: post.id };
  return {
    author,
    viewer,
    params,
    fetchPost: async () => (await viewer.api.getPost({ params })).post,
  };
}

async function openSavedPosts(page: Page) {
  await selectTab(page, 'Profile');
  await page.getByRole('tab', { name: 'Saved' }).click();
}

function getControls(page: Page) {
  return {
    likeButton: page.getByRole('button', { name: /^Like,/ }),
    saveButton: getButton(page, 'Save'),
    postTile: page.getByRole('button', { name: /, by @/ }),
    offlineBanner: page.getByText('Offline', { exact: true }),
  };
}

/** Returns a switch for the API's reachability. `setOffline` would block the bundle as well. */
async function interceptApi(page: Page, server: AppServer) {
  const network = { isReachable: true };
  await page.route(`${server.url}/**`, (route) =>
    network.isReachable ? route.continue() : route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(/socket\.io/, (socket) =>
    network.isReachable ? socket.connectToServer() : socket.close(),
  );
  return network;
}

test('acceptance 8: unliking restores likeCount and the post stays in Saved', async ({
  page,
  server,
  openApp,
}) => {
  const { author, viewer, params, fetchPost } = await createFollowedPost(server);
  const { likeButton, saveButton, postTile } = getControls(page);
  await author.api.likePost({ params });
  await openApp(viewer);
  await openSavedPosts(page);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();

  await selectTab(page, 'Feed');
  await likeButton.click();
  await saveButton.click();
  await expect(likeButton).toHaveText('2');
  await expect(likeButton).toHaveAttribute('aria-pressed', 'true');
  await expect.poll(fetchPost).toMatchObject({ likeCount: 2, isLiked: true, isSaved: true });

  await likeButton.click();
  await expect(likeButton).toHaveText('1');
  await expect.poll(fetchPost).toMatchObject({ likeCount: 1, isLiked: false, isSaved: true });
  await openSavedPosts(page);
  await expect(postTile).toHaveAccessibleName(/ 1 like$/);

  await postTile.click();
  await page.getByRole('button', { name: /^(Pause|Play) video/ }).dblclick();
  await expect(likeButton).toHaveText('2');
  await getButton(page, 'Back').click();
  await expect(postTile).toHaveAccessibleName(/ 2 likes$/);
});

test('acceptance 11: an offline like survives a restart and reaches the server', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const { viewer, params, fetchPost } = await createFollowedPost(server);
  const { likeButton, saveButton, postTile, offlineBanner } = getControls(page);
  const network = await interceptApi(page, server);
  await openApp(viewer);
  await expect(likeButton).toHaveText('0');
  await openSavedPosts(page);
  const readStoredCache = () => page.evaluate(() => localStorage.getItem('riffcue.query-cache'));
  await expect.poll(readStoredCache).toContain(params.id);
  await expect.poll(readStoredCache).toContain('listSavedPosts');
  await selectTab(page, 'Feed');

  network.isReachable = false;
  await context.setOffline(true);
  await expect(offlineBanner).toBeVisible();
  await likeButton.click();
  await saveButton.click();
  await expect(likeButton).toHaveText('1');

  await context.setOffline(false);
  await page.reload();
  await expect(offlineBanner).toBeVisible();
  await expect(likeButton).toHaveText('1');
  await expect(page.getByRole('img', { name: 'Current chord Am' })).toBeVisible();
  await openSavedPosts(page);
  await expect(postTile).toBeVisible();
  expect(await fetchPost()).toMatchObject({ likeCount: 0, isSaved: false });

  network.isReachable = true;
  await expect(offlineBanner).toBeHidden();
  await expect.poll(fetchPost).toMatchObject({ likeCount: 1, isLiked: true, isSaved: true });
  await selectTab(page, 'Feed');
  await expect(likeButton).toHaveText('1');
});

test('acceptance 12: a deleted post leaves the feeds, Saved and Explore', async ({
  page,
  server,
  openApp,
  openSecondApp,
}) => {
  const { author, viewer, params } = await createFollowedPost(server);
  const { likeButton, postTile } = getControls(page);
  await viewer.api.savePost({ params });
  await openApp(viewer);
  await selectTab(page, 'Explore');
  await expect(postTile).toBeVisible();
  await openSavedPosts(page);
  await postTile.click();
  await expect(likeButton).toBeVisible();

  const authorPage = await openSecondApp(author);
  await selectTab(authorPage, 'Profile');
  await getControls(authorPage).postTile.click();
  await authorPage.getByRole('button', { name: 'Post options' }).click();
  await authorPage.getByRole('button', { name: 'Delete' }).click();
  await authorPage.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(authorPage.getByRole('heading', { name: 'No posts yet' })).toBeVisible();

  await likeButton.click();
  await expect(page.getByRole('heading', { name: 'This post is gone' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Follow players to fill your feed')).toBeVisible();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByText('The stage is yours')).toBeVisible();
  await openSavedPosts(page);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await selectTab(page, 'Explore');
  await expect(page.getByText('It’s quiet in here')).toBeVisible();
  await expect(postTile).toBeHidden();
});
