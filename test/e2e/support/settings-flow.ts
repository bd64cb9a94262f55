import type { Page } from '@playwright/test';

import { selectTab } from './page-helpers';

/** Opens Settings from any tab and presses the row with label. */
export async function openSetting(page: Page, label: string) {
  await selectTab(page, 'Profile');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: label }).click();
}
