import type { Page } from '@playwright/test';

import { waitForResetCode } from '../support/reset-code';
import { createTestUser, createTestUsers, signInAgain } from '../support/test-users';
import { generateTestVideo } from '../support/test-video';
import { startDraft } from './support/create-flow';
import { expect, test } from './support/fixtures';
import { expectAccessible, getButton, selectTab } from './support/page-helpers';
import { openSetting } from './support/settings-flow';

async function openGooglePopup(page: Page) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  return popup;
}

async function signInWithGoogle(page: Page, email: string) {
  const popup = await openGooglePopup(page);
  const closure = popup.waitForEvent('close');
  await popup.getByRole('textbox', { name: 'Google e-mail' }).fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
  await closure;
}

test('Google sign-in creates an account once, and never merges with a password account', async ({
  page,
  server,
}) => {
  const passwordUser = await createTestUser(server);
  await page.goto('/');
  await (await openGooglePopup(page)).close();
  await signInWithGoogle(page, passwordUser.email);
  await expect(page.getByRole('alert')).toContainText('E-mail already in use');

  await signInWithGoogle(page, 'wrong.account@example.com');
  await page.getByRole('button', { name: 'Sign out' }).click();

  await signInWithGoogle(page, 'slide@example.com');
  await page.getByRole('textbox', { name: 'Handle' }).fill('slide_king');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Slide King');
  await page.getByRole('checkbox', { name: 'Guitar' }).click();
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();
  await openSetting(page, 'Sign out');

  await signInWithGoogle(page, 'slide@example.com');
  await selectTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Slide King' })).toBeVisible();
});

test('a password reset signs another device out, which keeps its draft and changes the password', async ({
  page,
  server,
  openSecondApp,
}) => {
  const user = await createTestUser(server);
  const otherPage = await openSecondApp(user);
  await startDraft(otherPage, await generateTestVideo({ durationMs: 4000 }));

  await page.goto('/');
  await page.getByRole('button', { name: 'Already playing here?' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await waitForResetCode(server, user.email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('textbox', { name: 'New password' }).fill('second-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired');
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();

  await expect(otherPage.getByText('Your session has ended')).toBeVisible();
  await otherPage.getByRole('textbox', { name: 'Password' }).fill('second-password');
  await getButton(otherPage, 'Sign in').click();
  await selectTab(otherPage, 'Create');
  await expect(otherPage.getByRole('button', { name: 'Continue your draft' })).toBeVisible();

  await openSetting(otherPage, 'Change password');
  await otherPage.getByRole('textbox', { name: 'Current password' }).fill('second-password');
  await otherPage.getByRole('textbox', { name: 'New password' }).fill('third-password');
  await expectAccessible(otherPage);
  await otherPage.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(otherPage.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expectAccessible(otherPage);
  await signInAgain(server, { email: user.email, password: 'third-password' });

  for (const name of ['Player preferences', 'Community rules', 'Privacy']) {
    await getButton(otherPage, name).click();
    await expect(otherPage.getByRole('heading', { name, exact: true })).toBeVisible();
    await expectAccessible(otherPage);
    await getButton(otherPage, 'Back').click();
  }
});

test('deleting an account removes it from the device and the server', async ({
  page,
  server,
  openApp,
}) => {
  const [user, followee] = await createTestUsers(server, 2);
  await user.api.followUser({ params: { id: followee.id } });
  await openApp(user);
  await openSetting(page, 'Delete account');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { name: 'Create a free account' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  await expect(signInAgain(server, user)).rejects.toMatchObject({ code: 'invalid_credentials' });
  await expect
    .poll(() => followee.api.getCurrentUser())
    .toMatchObject({ user: { followerCount: 0 } });
});
