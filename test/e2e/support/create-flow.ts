import { expect, type Page } from '@playwright/test';

import { getButton, selectTab } from './page-helpers';

const STEP_TITLES = ['Trim', 'Details', 'Add chords', 'Ready to post'] as const;

export async function pickFile(page: Page, buffer: Buffer) {
  await selectTab(page, 'Create');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Pick from Files' }).click();
  await (await fileChooser).setFiles({ name: 'take.mp4', mimeType: 'video/mp4', buffer });
}

/** Starts a draft from a video file and waits for the Trim step. */
export async function startDraft(page: Page, video: Buffer) {
  await pickFile(page, video);
  await expect(page.getByRole('heading', { name: STEP_TITLES[0] })).toBeVisible();
}

/** Presses Next once for each title, and waits for the step that has it. */
export async function advanceSteps(page: Page, ...titles: (typeof STEP_TITLES)[number][]) {
  for (const name of titles) {
    await getButton(page, 'Next').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
}

/** Publishes the draft and opens the post in the Player. */
export async function publishAndWatch(page: Page) {
  await page.getByRole('button', { name: 'Publish' }).click();
  await getButton(page, 'Watch').click({ timeout: 120_000 });
}
