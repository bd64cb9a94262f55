import type { Page } from '@playwright/test';

import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

async function removeComment(page: Page, menuName: string, action: 'Delete' | 'Hide') {
  await page.getByRole('button', { name: menuName }).first().click();
  await page.getByRole('button', { name: `${action} comment` }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: action }).click();
}

test('a comment keeps its text until it is posted once, seeks the video and can be deleted', async ({
  page,
  server,
  openApp,
}) => {
  const [author, viewer] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const post = await publishTestPost(author);
  const sheet = page.getByRole('dialog');
  const input = page.getByRole('textbox', { name: 'Add a comment' });
  const sendButton = page.getByRole('button', { name: 'Post comment' });
  await openApp(viewer, `/posts/${post.id}`);
  await page.getByRole('button', { name: 'Pause video' }).click();
  await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible();
  await page.getByRole('button', { name: 'Comments, 0' }).click();
  await expect(sheet.getByText('No comments yet')).toBeVisible();

  await input.fill('🎸'.repeat(501));
  await expect(sheet.getByRole('alert')).toHaveText('Max 500 characters');
  await expect(sendButton).toBeDisabled();
  await expect(input).toHaveValue('🎸'.repeat(501));

  // The server stores the comment, and the response is lost.
  await page.route(
    '**/comments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const text = 'The <b>change</b> at 0:03 beats the 9:59 one';
  await input.fill(text);
  await sendButton.click();
  await expect(sheet.getByRole('alert')).toContainText('No network');
  await expect(input).toHaveValue(text);
  await sendButton.click();
  await expect(input).toHaveValue('');
  await expect(sheet.getByRole('heading', { name: '1 comment', exact: true })).toBeVisible();
  await expect(sheet.getByText(text)).toHaveCount(1);
  await expectAccessible(page);

  await expect(sheet.getByRole('link')).toHaveText(['0:03']);
  await sheet.getByRole('link').click();
  const video = page.locator('video').filter({ visible: true });
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeCloseTo(3, 1);

  await removeComment(page, 'Your comment', 'Delete');
  await expect(sheet.getByText('No comments yet')).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Comments, 0' })).toBeVisible();
});

test('the owner pages through comments and hides one', async ({ page, server, openApp }) => {
  const [author, commenter] = await Promise.all([
    createTestUser(server),
    createTestUser(server, { handle: 'a_handle_of_24_character' }),
  ]);
  const params = { id: (await publishTestPost(author)).id };
  for (let number = 1; number <= 22; number++) {
    await commenter.api.createComment({ params, body: { text: `Take ${number} at 0:02` } });
  }
  await openApp(author, `/posts/${params.id}`);
  await page.getByRole('button', { name: 'Comments, 22' }).click();

  await removeComment(page, `Comment by @${commenter.handle}`, 'Hide');
  await expect(page.getByText('Hidden by the creator')).toBeVisible();
  await expect(page.getByText('Take 22 at')).toBeHidden();
  expect((await commenter.api.listComments({ params })).items[0]).toMatchObject({
    text: '',
    deleted: true,
  });

  await page.getByText('Take 21 at').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Take 1 at')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
