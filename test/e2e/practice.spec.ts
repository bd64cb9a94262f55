import { expect, test } from './support/fixtures';
import { expectAccessible, getButton } from './support/page-helpers';
import { listVideoStates } from './support/video-state';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';

const LESSON = {
  category: 'lesson',
  trimEndMs: 5000,
  chordMarks: ['Bb', 'Eb', 'F', 'Gm', 'Bb'].map((chord, index) => ({ atMs: index * 1000, chord })),
  tabText: [
    'e|-----|-----|-----|-----|-----|',
    'B|-----|-----|-----|-----|-----|',
    'G|-----|---0-|---2-|-0-3-|-----|',
    'D|---0-|-1---|-3---|-----|---3-|',
    'A|-1---|-----|-----|-----|-1---|',
    'E|-----|-----|-----|-----|-----|',
  ].join('\n'),
  tabSyncPoints: [0, 1, 2, 3, 4].map((index) => ({ atMs: index * 1000, eventIndex: index * 2 })),
} as const;

test('a learner slows down, loops two bars, sets a capo and plays left-handed', async ({
  page,
  server,
  openApp,
}) => {
  const post = await publishTestPost(await createTestUser(server), LESSON);
  await openApp(await createTestUser(server), `/posts/${post.id}`);
  const expectVideo = (state: object) =>
    expect
      .poll(async () => (await listVideoStates(page))[0], { intervals: [50] })
      .toMatchObject(state);

  await test.step('seek by chord and by scrubbing', async () => {
    await getButton(page, 'Chords and tab').click();
    await getButton(page, 'Pause').click();
    const slider = page.getByRole('slider', { name: 'Video position' });
    await slider.dragTo(slider, { targetPosition: { x: 20, y: 20 }, steps: 5 });
    await expect(getButton(page, 'B♭ at 0:00')).toHaveAttribute('aria-pressed', 'true');
    await getButton(page, 'E♭ at 0:01').click();
    await expectVideo({ positionMs: 1000, isPlaying: false });
  });

  await test.step('slow down', async () => {
    await getButton(page, 'Speed, 100%').click();
    await page.getByRole('radio', { name: '75%' }).click();
    await getButton(page, 'Slower').click();
    await expect(getButton(page, 'Speed, 70%')).toBeVisible();
  });

  await test.step('loop two bars with a count-in', async () => {
    await getButton(page, 'A–B loop').click();
    await expect(page.getByText('Looping 0:01 – 0:03')).toBeVisible();
    const box = (await page.getByRole('slider').boundingBox())!;
    await page.mouse.move(box.x + 0.61 * box.width, box.y + 20);
    await page.mouse.down();
    await page.mouse.move(box.x + 0.87 * box.width, box.y + 20, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByText('Looping 0:01 – 0:04')).toBeVisible();
    await getButton(page, 'Loop start later').click();
    await expect(page.getByText('Looping 0:02 – 0:04')).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Play').click();
    await expect(page.getByRole('timer', { name: 'Count-in' })).toBeVisible();
    await expectVideo({ isPlaying: true, playbackRate: 0.7, preservesPitch: true });
    await expect
      .poll(() => listVideoStates(page), { intervals: [50] })
      .toMatchObject([{ isPlaying: false, positionMs: 2000 }, { isPlaying: true }]);
    await getButton(page, 'Pause').click();
  });

  await test.step('take the easiest capo and transpose', async () => {
    await getButton(page, 'Key, capo').click();
    const sheet = page.getByRole('dialog', { name: 'Key and capo' });
    await getButton(page, 'Easiest: capo 3').click();
    await expect(sheet).toContainText('G C D Em');
    await expect(sheet).toContainText('The tab stays as played: no capo.');
    await getButton(page, 'Transpose down').click();
    await getButton(page, 'Transpose down').click();
    await expect(sheet).toContainText('F B♭ C Dm');
    await expect(sheet).toContainText('These chords no longer match the sound');
    await getButton(page, 'Reset').click();
    await getButton(page, 'Easiest: capo 3').click();
    await expect(sheet).toContainText('These chords match the sound');
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(getButton(page, 'D at 0:02')).toBeVisible();
  });

  await test.step('mirror the view, and find everything remembered after a restart', async () => {
    await getButton(page, 'Left hand').click();
    await page.goto(`/posts/${post.id}`);
    await expect(page.getByText('Shapes for capo 3')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Current chord (G|C|D|Em)$/ })).toBeVisible();
    await expectVideo({ isMirrored: true, playbackRate: 1 });
    await expect(getButton(page, 'Tab strip')).toBeVisible();
    await getButton(page, 'Post options').click();
    await getButton(page, 'Hide overlays').click();
    await expect(page.getByRole('img', { name: /^Current chord/ })).toBeHidden();
    await expect(getButton(page, 'Tab strip')).toBeHidden();
    await getButton(page, 'Chords and tab').click();
    await expectVideo({ playbackRate: 0.7 });
  });
});
