import { expect, test } from './support/fixtures';
import { expectAccessible, getButton, selectTab } from './support/page-helpers';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';

function getTiles(page) {
  return page.getByRole('button', { name: /, by @/ });
}

async function expectOnlyTile(page, caption) {
  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTiles(page)).toHaveAccessibleName(new RegExp(`^${caption},`));
}

test('acceptance 9: Drums and Lessons show only drum lessons, or the empty state', async ({
  page,
  server,
  openApp,
}) => {
  const author = await createTestUser(server, { handle: 'ghost.notes', displayName: 'Zoë' });
  const drums = { instrument: 'drums', tuning: '' };
  const chordMarks = ['Am', 'F', 'C', 'G'].map((chord, index) => ({ atMs: index * 900, chord }));
  await publishTestPost(author, { ...drums, category: 'lesson', caption: 'Paradiddles' });
  await publishTestPost(author, { ...drums, category: 'jam', caption: 'Garage jam' });
  await publishTestPost(author, { category: 'lesson', caption: 'Open shapes', chordMarks });
  await openApp(await createTestUser(server));
  await selectTab(page, 'Explore');
  await expect(getTiles(page)).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Drums' }).click();
  await page.getByRole('radio', { name: 'Lessons' }).click();
  await expectOnlyTile(page, 'Paradiddles');
  await page.getByRole('radio', { name: 'Solos' }).click();
  await expect(page.getByText('No posts found')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await test.step('the Player returns to the same scroll position', async () => {
    await page.setViewportSize({ width: 320, height: 480 });
    const tile = getTiles(page).last();
    const initialBox = await tile.boundingBox();
    await tile.evaluate((element) => element.scrollIntoView());
    const scrolledBox = await tile.boundingBox();
    expect(scrolledBox.y).toBeLessThan(initialBox.y - 50);
    await tile.click();
    await expect(page.getByText('Paradiddles')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect.poll(() => tile.boundingBox()).toEqual(scrolledBox);
  });

  await test.step('search finds chords and users', async () => {
    await page.getByRole('textbox', { name: 'Search' }).fill('Am F C G');
    await expectOnlyTile(page, 'Open shapes');
    await page.getByRole('textbox', { name: 'Search' }).fill('ZOE');
    await page.getByRole('button', { name: 'Follow @ghost.notes' }).click();
    await getTiles(page).first().click();
    await expect(page.getByRole('button', { name: 'Following @ghost.notes' })).toBeVisible();
  });
});

test('a beginner finds the easy lesson of a professional', async ({ page, server, openApp }) => {
  const teacher = await createTestUser(server, { handle: 'teacher', skillLevel: 'pro' });
  await publishTestPost(teacher, {
    category: 'lesson',
    caption: 'First chords',
    difficulty: 'beginner',
  });
  await publishTestPost(teacher, { category: 'lesson', caption: 'Sweep picking' });
  await openApp(await createTestUser(server, { skillLevel: 'beginner' }));
  await selectTab(page, 'Explore');

  for (const [level, caption] of [
    ['Pro', 'Sweep picking'],
    ['Beginner', 'First chords'],
  ]) {
    await page.getByRole('button', { name: /^Difficulty/ }).click();
    await page.getByRole('radio', { name: level }).click();
    await expectOnlyTile(page, caption);
  }

  await getTiles(page).click();
  await expect(page.getByText('Beginner level')).toBeVisible();
  await expect(getButton(page, '@teacher')).toContainText('Pro');
});
