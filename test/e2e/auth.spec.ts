import type { Page } from '@playwright/test';

import { createApiClient } from '../../dev/api-client';
import { createTestAccount, createTestEmail, createTestUser } from '../support/test-users';
import { expect, test } from './support/fixtures';
import { expectAccessible, getButton } from './support/page-helpers';

async function fillCredentials(page: Page, email: string, password: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

async function fillProfile(page: Page, handle: string) {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Riff Cat');
  await page.getByRole('checkbox', { name: 'Guitar' }).click();
  await page.getByRole('radio', { name: 'Advanced' }).click();
}

test('acceptance 1: a new account lands on an empty Following feed with the first-post prompt', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'See the riff.' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create a free account' }).click();
  await fillCredentials(page, createTestEmail(), 'long-enough');
  await page.getByRole('button', { name: 'Create account' }).click();
  await fillProfile(page, 'riff_cat');
  await page.getByRole('button', { name: 'Save profile' }).click();

  await expect(page.getByRole('tab', { name: 'Following', selected: true })).toBeVisible();
  await expect(page.getByText('Follow players to fill your feed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post your first jam' })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test('acceptance 2: a taken handle is reported inline and blocks saving', async ({
  page,
  server,
  openApp,
}) => {
  await createTestUser(server, { handle: 'riff_cat' });
  await openApp(await createTestAccount(server));
  await fillProfile(page, 'riff_cat');

  await expect(page.getByText('Handle taken', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save profile' })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Handle' }).fill('riff_cat2');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});

test('a link waits for sign-in, and a revoked session returns to sign-in', async ({
  page,
  server,
}) => {
  const user = await createTestUser(server);
  const linkedUser = await createTestUser(server, { displayName: 'Low End' });
  const signInButton = getButton(page, 'Sign in');
  await page.goto(`/users/${linkedUser.id}`);

  await page.getByRole('button', { name: 'Create a free account' }).click();
  await fillCredentials(page, user.email.toUpperCase(), 'long-enough');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('alert')).toHaveText('E-mail already in use');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Already playing here?' }).click();
  await fillCredentials(page, user.email, 'wrong-password');
  await signInButton.click();
  await expect(page.getByRole('alert')).toContainText('Wrong password');
  await expectAccessible(page);

  await fillCredentials(page, user.email, user.password);
  const signInResponse = page.waitForResponse('**/auth/login');
  await signInButton.click();
  await expect(page.getByRole('heading', { name: 'Low End' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();

  const { token } = await (await signInResponse).json();
  await createApiClient(server.url, token).signOut();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(user.email);
});
