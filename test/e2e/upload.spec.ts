import { sendUploadPatch } from '../../dev/upload-client';
import { createTestUser } from '../support/test-users';
import { generateTestVideo } from '../support/test-video';
import { advanceSteps, startDraft } from './support/create-flow';
import { expect, test } from './support/fixtures';
import { expectAccessible, selectTab } from './support/page-helpers';

test('a draft survives a reload, and an interrupted upload resumes after another', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const video = await generateTestVideo();
  await openApp(user);
  await startDraft(page, video);
  await advanceSteps(page, 'Details');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Saved as I type');
  await page.getByRole('radio', { name: 'DADGAD' }).click();

  await page.reload();
  await selectTab(page, 'Create');
  await page.getByRole('button', { name: 'Continue your draft' }).click();
  await advanceSteps(page, 'Details');
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Saved as I type');
  await advanceSteps(page, 'Add chords', 'Ready to post');

  // The server receives the first half of the file, and every PATCH then fails.
  const storedBytes = Math.ceil(video.length / 2);
  await page.route('**/uploads/*', async (route, request) => {
    if (request.method() !== 'PATCH') return route.continue();
    if (request.headers()['upload-offset'] === '0') {
      await sendUploadPatch(request.url(), user.token, 0, video.subarray(0, storedBytes));
    }
    return route.abort('connectionreset');
  });
  await page.getByRole('button', { name: 'Publish' }).click();
  await selectTab(page, 'Explore');
  await expect(page.getByText('Uploading your riff · 50%')).toBeVisible();
  await expectAccessible(page);

  await page.goto('about:blank');
  await page.unrouteAll();
  const resumedRequest = page.waitForRequest((request) => request.method() === 'PATCH');
  await page.goto('/');
  expect((await resumedRequest).headers()['upload-offset']).toBe(String(storedBytes));
  await expect(page.getByText('Your riff is published')).toBeVisible();
  const { items } = await user.api.listUserPosts({ params: { id: user.id } });
  expect(items).toMatchObject([{ status: 'published', caption: 'Saved as I type' }]);

  await startDraft(page, video);
  await advanceSteps(page, 'Details');
  await expect(page.getByRole('radio', { name: 'DADGAD' })).toBeChecked();
});
