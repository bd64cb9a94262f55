import type { Page } from '@playwright/test';

import type { TestAccount } from '../test-users';

/** Stores the session of user as the app does at sign-in, then loads the app at path. */
export async function openAppAs(
  page: Page,
  server: { appUrl: string },
  user: Pick<TestAccount, 'api' | 'token'>,
  path = '/',
) {
  const { user: currentUser } = await user.api.getCurrentUser();
  await page.goto(`${server.appUrl}/metadata.json`);
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    'riffcue.session-token': user.token,
    'riffcue.session-user': JSON.stringify(currentUser),
  });
  await page.goto(server.appUrl + path);
}
