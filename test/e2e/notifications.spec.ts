import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';
import { expect, test } from './support/fixtures';
import { expectAccessible, getButton, selectTab } from './support/page-helpers';

test('notifications arrive with a badge and a banner, open their targets and obey the toggles', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const actor = await createTestUser(server, {
    handle: 'low_end',
    displayName: 'Low End',
    instruments: ['bass'],
  });
  const params = { id: (await publishTestPost(user)).id };
  const tab = page.getByRole('tab', { name: 'Notifications' });
  const backButton = getButton(page, 'Back');
  await openApp(user);
  await selectTab(page, 'Notifications');
  await expect(page.getByText('All quiet')).toBeVisible();
  await selectTab(page, 'Profile');
  await expect.poll(() => server.context.io.sockets.sockets.size).toBe(1);

  await actor.api.likePost({ params });
  const text = `the change at 0:02 is lovely ${'w'.repeat(60)}`;
  await actor.api.createComment({ params, body: { text } });
  await page.getByRole('alert').getByRole('button', { name: 'low_end commented' }).click();
  await expect(page.getByRole('dialog').getByText('the change at 0:02 is lovely')).toBeVisible();
  await page.keyboard.press('Escape');
  await backButton.click();
  await expect(tab).toHaveAccessibleName('Notifications, 2 unread');

  await tab.click();
  await expect(tab).toHaveAccessibleName('Notifications');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['New']);
  const commentRow = page.getByRole('button', { name: 'low_end commented' });
  await expect(commentRow.locator('img').last()).toBeInViewport();
  await page.getByRole('button', { name: 'low_end liked your riff' }).click();
  await expect(page.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();
  await backButton.click();

  await actor.api.followUser({ params: { id: user.id } });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['New', 'Earlier']);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Follow back' }).click();
  await page.getByRole('button', { name: 'low_end started following you' }).click();
  await expect(page.getByRole('heading', { name: 'Low End' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Following @low_end' })).toBeVisible();
  await expectAccessible(page);
  await backButton.click();

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Comments' }).click();
  await expect(page.getByRole('switch', { name: 'Comments' })).not.toBeChecked();
  await expect
    .poll(async () => (await user.api.getNotificationSettings()).settings)
    .toEqual({ follow: true, like: true, comment: false, live: true });
  await expectAccessible(page);
  await actor.api.createComment({ params, body: { text: 'unannounced' } });
  expect((await user.api.listNotifications()).items).toHaveLength(3);
});
