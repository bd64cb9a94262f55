import type { Page } from '@playwright/test';

import { createTestUser } from '../support/test-users';
import { generateTestVideo } from '../support/test-video';
import { advanceSteps, pickFile, publishAndWatch, startDraft } from './support/create-flow';
import { expect, test } from './support/fixtures';
import { expectAccessible, selectTab } from './support/page-helpers';

async function getHandleCenter(page: Page, side: 'start' | 'end') {
  const { x, y, width, height } = (await page.getByTestId(`trim-${side}-handle`).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 3: a recorded 20 s riff in Drop D is published with loop on', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  await openApp(user);
  await selectTab(page, 'Create');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Record a clip' }).click();
  await page.getByRole('button', { name: 'Flip camera' }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expectAccessible(page);
  await expect(page.getByRole('timer')).toHaveText(/^0:2\d/, { timeout: 60_000 });
  await page.getByRole('button', { name: 'Stop recording' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to phone' }).click();
  expect(await (await download).failure()).toBeNull();

  await advanceSteps(page, 'Details');
  await page.getByRole('textbox', { name: 'Caption' }).fill('First take');
  for (const name of ['Riff', 'Guitar', 'Drop D']) await page.getByRole('radio', { name }).click();
  await expectAccessible(page);
  await advanceSteps(page, 'Add chords', 'Ready to post');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Your riff is published')).toBeVisible({ timeout: 120_000 });

  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
  await page.getByRole('button', { name: /First take/ }).click();
  await expect(page.getByRole('button', { name: 'Loop', pressed: true })).toBeVisible();
  const { items } = await user.api.listUserPosts({ params: { id: user.id } });
  expect(items).toMatchObject([
    { status: 'published', category: 'riff', instrument: 'guitar', tuning: 'Drop D' },
  ]);
  expect(items[0].durationMs).toBeGreaterThan(19_000);
});

test('acceptance 6: a clip trimmed to 95 s disables Publish with "Max 90 seconds"', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  await openApp(user);
  await pickFile(page, Buffer.from('not a video'));
  await expect(page.getByRole('alert')).toHaveText(/We can’t play this file/);

  await startDraft(
    page,
    await generateTestVideo({ durationMs: 100_000, frameRate: 5, audioChannels: [] }),
  );
  await page.getByRole('button', { name: 'End 1 second later' }).click({ clickCount: 5 });
  await expect(page.getByText('1:35.0 selected')).toBeVisible();
  await expectAccessible(page);
  await advanceSteps(page, 'Details', 'Add chords', 'Ready to post');
  await expect(page.getByRole('alert')).toHaveText('Max 90 seconds');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back to Trim' }).click();
  await page.getByTestId('trim-end-handle').hover();
  const [start, end] = [await getHandleCenter(page, 'start'), await getHandleCenter(page, 'end')];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 0.75 * (end.x - start.x), start.y, { steps: 5 });
  await page.mouse.up();
  await advanceSteps(page, 'Details', 'Add chords', 'Ready to post');
  await publishAndWatch(page);
  const { items } = await user.api.listUserPosts({ params: { id: user.id } });
  expect(items[0].durationMs).toBeGreaterThan(15_000);
  expect(items[0].durationMs).toBeLessThan(25_000);
});
