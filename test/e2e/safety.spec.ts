import type { Page } from '@playwright/test';

import type { AppServer } from '../support/browser/app-server';
import { insertLiveSession } from '../support/insert-live-session';
import { publishTestPost } from '../support/test-posts';
import { createTestUsers } from '../support/test-users';
import { expect, test } from './support/fixtures';
import { expectAccessible, getButton, selectTab } from './support/page-helpers';
import { openSetting } from './support/settings-flow';

async function queryRows({ context }: AppServer, sql: string, values?: unknown[]) {
  return (await context.database.write.query(sql, values)).rows;
}

function listReports(server: AppServer) {
  return queryRows(server, 'SELECT target_id, target_type FROM reports ORDER BY created_at');
}

async function sendReport(page: Page, menuName: string | RegExp, actionName: string) {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('button', { name: actionName }).click();
  await page.getByRole('button', { name: 'Spam or scam' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('An advert');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('heading', { name: 'Thanks for telling us' })).toBeVisible();
}

async function confirmBlock(page: Page, { handle }: { handle: string }) {
  await page.getByRole('button', { name: `Block @${handle}` }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
}

test('reports a comment and a post, blocks their authors, and unblocks one', async ({
  page,
  server,
  openApp,
}) => {
  const [viewer, author, commenter] = await createTestUsers(server, 3);
  const post = await publishTestPost(author, { caption: 'Buy followers' });
  await viewer.api.followUser({ params: { id: author.id } });
  const { comment } = await commenter.api.createComment({
    params: { id: post.id },
    body: { text: 'Cheap strings here' },
  });
  await openApp(viewer);

  await page.getByRole('button', { name: /^Comments/ }).click();
  await sendReport(page, `Comment by @${commenter.handle}, options`, 'Report comment');
  await expectAccessible(page);
  await confirmBlock(page, commenter);
  await expect(page.getByText('No comments yet')).toBeVisible();
  await page
    .getByRole('dialog', { name: '1 comment' })
    .getByRole('button', { name: 'Close' })
    .click();

  await sendReport(page, 'Post options', 'Report post');
  await confirmBlock(page, author);
  await expect(page.getByText('Follow players to fill your feed')).toBeVisible();
  expect(await listReports(server)).toEqual([
    { target_type: 'comment', target_id: comment.id },
    { target_type: 'post', target_id: post.id },
  ]);
  await page.getByRole('tab', { name: 'Discover' }).click();

  await openSetting(page, 'Blocked players');
  const unblockButtons = page.getByRole('button', { name: /^Unblock @/ });
  await expect(unblockButtons).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('button', { name: `Unblock @${author.handle}` }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unblock' }).click();
  await expect(unblockButtons).toHaveCount(1);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Feed');
  await expect(page.getByRole('article')).toContainText('Buy followers');
});

test('reports and blocks from a live stream and from a profile', async ({
  page,
  server,
  openApp,
}) => {
  const [viewer, host, follower] = await createTestUsers(server, 3);
  await follower.api.followUser({ params: { id: viewer.id } });
  const sessionId = await insertLiveSession({ queryRows: queryRows.bind(null, server) }, host);
  // The session has no media and this server no relay, so the offer stays unanswered.
  await page.route('**/whep', () => undefined);
  await openApp(viewer, `/live/${sessionId}`);

  await sendReport(page, 'Stream options', 'Report stream');
  await confirmBlock(page, host);

  await selectTab(page, 'Notifications');
  const notification = page.getByRole('button', { name: /started following you/ });
  await notification.click();
  await sendReport(page, 'More options', 'Report player');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'More options' }).click();
  await confirmBlock(page, follower);

  await expect(page.getByRole('heading', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(notification).toBeHidden();
  expect(await listReports(server)).toEqual([
    { target_type: 'live_session', target_id: sessionId },
    { target_type: 'user', target_id: follower.id },
  ]);
  const { items: blockedUsers } = await viewer.api.listBlockedUsers({ query: {} });
  expect(blockedUsers.map(({ id }) => id)).toEqual([follower.id, host.id]);
});
