import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { expectAccessible, getButton, selectTab } from './support/page-helpers';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';

test('gear goes from Edit profile to the profile, its posts and the signal chain', async ({
  page,
  server,
  openApp,
}) => {
  const nameField = page.getByRole('textbox', { name: 'Make and model' });
  const gearCards = page.getByRole('group', { name: 'Gear' }).getByRole('button');
  await createTestUser(server, { gear: [{ type: 'pedal', name: 'Blues Driver' }] });
  const user = await createTestUser(server, { gear: [{ type: 'instrument', name: 'Tele' }] });
  await openApp(user);
  await selectTab(page, 'Profile');
  await getButton(page, 'Edit profile').click();

  await test.step('add, complete, rename and reorder gear', async () => {
    await getButton(page, 'Add gear').click();
    await page.getByRole('radio', { name: 'Amp' }).click();
    await nameField.fill('AC15');
    await getButton(page, 'Add').click();
    await expect(page.locator('[role=dialog]')).toHaveCount(0);
    await getButton(page, 'Add gear').click();
    await nameField.fill('blu');
    await getButton(page, 'Blues Driver').click();
    await getButton(page, 'Add').click();
    await getButton(page, 'Edit Tele').click();
    await nameField.fill('Telecaster');
    await getButton(page, 'Done').click();
    await getButton(page, 'Move AC15 up').click();
  });

  await test.step('change the handle, bio and avatar', async () => {
    await page.getByRole('textbox', { name: 'Handle' }).fill('New.Handle');
    await page.getByRole('textbox', { name: 'Bio' }).fill('Twang only');
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Add a photo').click();
    const photo = sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } });
    await (
      await fileChooser
    ).setFiles({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await photo.jpeg().toBuffer(),
    });
    await expect(getButton(page, 'Remove photo')).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Save profile').click();
  });

  await expect(gearCards).toHaveText([/^AC15/, /^Telecaster/, /^Blues Driver/]);
  await expect(page.getByText('@new.handle')).toBeVisible();
  await expectAccessible(page);
  const { user: profile } = await user.api.getCurrentUser();
  expect(profile).toMatchObject({ bio: 'Twang only', avatarUrl: expect.any(String) });

  await publishTestPost(user, {
    caption: 'Full rig',
    gearIds: profile.gear.map((item) => item.id),
  });
  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Edit AC15').click();
  await getButton(page, 'Remove from profile').click();
  await getButton(page, 'Save profile').click();
  await expect(gearCards).toHaveCount(2);

  await getButton(page, 'Blues Driver, Pedal').click();
  await page.getByRole('button', { name: /^Full rig, by/ }).click();
  await getButton(page, 'Gear, 3 items').click();
  await expect(page.getByRole('dialog', { name: 'Signal chain' })).toHaveText(
    /Telecaster.*Blues Driver.*AC15/,
  );
  await getButton(page, 'AC15, Amp').click();
  await expect(page.getByRole('heading', { name: 'AC15' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Full rig, by/ })).toBeVisible();
  await expectAccessible(page);
});
