import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { expectAccessible, selectTab } from './support/page-helpers';
import { listVideoStates } from './support/video-state';
import { swipeUp } from '../support/browser/swipe-up';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';

const NOTATION = {
  chordMarks: [{ atMs: 0, chord: 'Am' }],
  tabText: 'G|--2--|\nD|--2--|\nA|--0--|\nE|-----|',
};

async function expectPlayingPost(page: Page, post: { caption: string; videoUrl: string | null }) {
  await expect(page.getByRole('article').getByText(post.caption)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('article')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => (await listVideoStates(page)).filter((video) => video.isPlaying))
    .toMatchObject([{ url: post.videoUrl }]);
  expect((await listVideoStates(page)).length).toBeLessThanOrEqual(3);
}

test.use({ hasTouch: true });

test('pages the feed by touch, wheel and keyboard with one audible video', async ({
  page,
  server,
  openApp,
}) => {
  const author = await createTestUser(server, { handle: 'teacher' });
  const posts = [];
  for (const caption of ['Fourth take', 'Third take', 'Second take', 'First take']) {
    posts.unshift(await publishTestPost(author, { caption, ...NOTATION }));
  }
  await openApp(await createTestUser(server));

  await expect(page.getByText('Follow players to fill your feed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post your first jam' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to Discover' }).click();
  await expectPlayingPost(page, posts[0]);
  await expect(page.getByRole('img', { name: 'Current chord Am' })).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Tab strip' })).toBeInViewport();
  await expectAccessible(page);

  await swipeUp(await page.context().newCDPSession(page));
  await expectPlayingPost(page, posts[1]);
  await page.mouse.wheel(0, 120);
  await expectPlayingPost(page, posts[2]);
  await page.keyboard.press('ArrowDown');
  await expectPlayingPost(page, posts[3]);
  await page.keyboard.press('ArrowUp');
  await expectPlayingPost(page, posts[2]);

  await page.getByRole('button', { name: 'Pause video' }).dblclick();
  await expect(page.getByRole('button', { name: /^Like/, pressed: true })).toBeVisible();

  await page.getByRole('button', { name: 'Chords and tab' }).click();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await selectTab(page, 'Notifications');
  await expect.poll(() => listVideoStates(page)).toEqual([]);
  await selectTab(page, 'Feed');
  await expectPlayingPost(page, posts[2]);

  await page.getByRole('button', { name: 'Follow @teacher' }).click();
  await page.getByRole('tab', { name: 'Following' }).click();
  await expectPlayingPost(page, posts[0]);
  const newestPost = await publishTestPost(author, { caption: 'Newest take' });
  await selectTab(page, 'Feed');
  await expectPlayingPost(page, newestPost);
});

test('shows a play button when autoplay is refused, and lets the owner delete the post', async ({
  page,
  server,
  openApp,
}) => {
  const author = await createTestUser(server);
  const post = await publishTestPost(author);
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    let hasClicked = false;
    addEventListener('click', () => (hasClicked = true), true);
    HTMLMediaElement.prototype.play = function playAfterClick() {
      return hasClicked ? play.call(this) : Promise.reject(new DOMException('', 'NotAllowedError'));
    };
  });
  await openApp(author, `/posts/${post.id}`);

  await expect.poll(() => listVideoStates(page)).toHaveLength(1);
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect.poll(() => listVideoStates(page)).toMatchObject([{ isPlaying: true }]);

  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await page.goto(`/posts/${post.id}`);
  await expect(page.getByRole('heading', { name: 'This post is gone' })).toBeVisible();
});
