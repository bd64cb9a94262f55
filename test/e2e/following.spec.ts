import { expect, test } from './support/fixtures';
import { expectAccessible, getButton, selectTab } from './support/page-helpers';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';

test('acceptance 7: a followed user’s post reaches the Following feed and their follower count rises', async ({
  page,
  server,
  openApp,
  openSecondApp,
}) => {
  const author = await createTestUser(server, { handle: 'user_a' });
  const follower = await createTestUser(server, { handle: 'user_b' });
  const getFollowerCount = async () => (await author.api.getCurrentUser()).user.followerCount;
  await openApp(follower);
  await expect(page.getByText('Follow players to fill your feed')).toBeVisible();

  await page.getByRole('button', { name: 'Follow @user_a' }).click();
  await expect.poll(getFollowerCount).toBe(1);
  await publishTestPost(author, { caption: 'Fresh riff' });
  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(page.getByRole('article')).toContainText('Fresh riff');

  const authorPage = await openSecondApp(author);
  await selectTab(authorPage, 'Profile');
  await authorPage.getByRole('button', { name: '1 Follower' }).click();
  const sheet = authorPage.getByRole('dialog', { name: 'Followers' });
  await sheet.getByRole('textbox', { name: 'Search followers' }).fill('nobody');
  await expect(sheet.getByText('No one by that name')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Search followers' }).fill('@USER_b');
  await sheet.getByRole('button', { name: 'Follow back @user_b' }).click();
  await expectAccessible(authorPage);
  await sheet.getByRole('heading', { name: 'Followers' }).hover();
  await authorPage.mouse.down();
  await authorPage.mouse.move(150, 800, { steps: 10 });
  await authorPage.mouse.up();
  await expect(sheet).toBeHidden();
  await expect(authorPage.getByRole('button', { name: '1 Following' })).toBeVisible();

  await getButton(page, '@user_a').click();
  await expect(page.getByText('Follows you')).toBeVisible();
  await page.getByRole('button', { name: 'Following @user_a' }).click();
  await expect(page.getByRole('button', { name: '0 Followers' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Follow players to fill your feed')).toBeVisible();
  expect(await getFollowerCount()).toBe(0);
});

test('a shared link opens its post after sign-in', async ({ page, context, server, openApp }) => {
  const author = await createTestUser(server, { displayName: 'Shared Author' });
  const recipient = await createTestUser(server);
  const post = await publishTestPost(author, { caption: 'Shared riff' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium has a system share sheet on some platforms only.
  await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));

  await openApp(recipient, `/users/${author.id}`);
  await expect(page.getByRole('heading', { name: 'Shared Author' })).toBeVisible();
  await page.getByRole('button', { name: /^Shared riff, by/ }).click();
  await getButton(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => localStorage.clear());

  await page.goto(link);
  await expect(page.getByRole('link', { name: 'Open in Riffcue' })).toHaveAttribute(
    'href',
    `riffcue://posts/${post.id}`,
  );
  await expectAccessible(page);

  // The browser preview takes the path of a riffcue:// link as its own path.
  await page.goto(`/posts/${post.id}`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(recipient.email);
  await page.getByLabel('Password', { exact: true }).fill(recipient.password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Shared riff')).toBeVisible();
});
