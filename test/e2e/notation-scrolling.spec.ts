import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton } from './support/page-helpers';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';

const BAR_COUNT = 25;
const BAR_DURATION_MS = 200;
const STAFF = [
  '   G',
  ...[...'eBGDAE'].map((label) => `${label}|------------|`),
  'B|-1--2--3--4-|',
].join('\n');
const LONG_LESSON = {
  trimEndMs: BAR_COUNT * BAR_DURATION_MS,
  chordMarks: Array.from({ length: BAR_COUNT }, (_, index) => ({
    atMs: index * BAR_DURATION_MS,
    chord: 'CDEFG'[index % 5] + ['', 'm', '7', 'm7', '6'][Math.floor(index / 5)],
  })),
  tabText: Array(BAR_COUNT).fill(`Let it ring\nand count to four\n\n${STAFF}`).join('\n\n'),
  tabSyncPoints: Array.from({ length: BAR_COUNT }, (_, index) => ({
    atMs: index * BAR_DURATION_MS,
    eventIndex: index * 4,
  })),
};

function getCursor(container: Locator) {
  return container.locator('[data-testid="tab-cursor"][style*="opacity: 1"]');
}

/** Returns the filled share of the progress bar in container. */
function measureProgress(container: Locator) {
  return container.getByTestId('range-progress').evaluate((track) => {
    const { left, width } = track.getBoundingClientRect();
    return (track.firstElementChild!.getBoundingClientRect().right - left) / width;
  });
}

test.use({ viewport: { width: 320, height: 568 } });

test('the strip, the chord row and the score bring each position into view', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const post = await publishTestPost(user, LONG_LESSON);
  await openApp(user, `/posts/${post.id}`);
  await getButton(page, 'Pause video').click();
  await expect(getButton(page, 'Play video')).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Video position' });
  async function seekToBar(barNumber: number) {
    const { width } = (await slider.boundingBox())!;
    await slider.click({ position: { x: (width * (barNumber - 0.5)) / BAR_COUNT, y: 14 } });
  }

  for (const [barNumber, chord] of [
    [20, 'Gm7'],
    [8, 'Em'],
  ] as const) {
    await seekToBar(barNumber);
    await expect(page.getByRole('img', { name: `Current chord ${chord}` })).toBeVisible();
    await expect(getCursor(getButton(page, 'Tab strip'))).toBeInViewport({ ratio: 0.9 });
    await expect.poll(() => measureProgress(slider)).toBeCloseTo((barNumber - 0.5) / BAR_COUNT, 1);
    const visibleChord = page
      .getByRole('img', { name: /^Current chord/ })
      .locator('> * > :not([aria-hidden])');
    await expect
      .poll(async () => Math.abs((await measureProgress(visibleChord)) - 0.5))
      .toBeLessThan(0.15);
  }

  await getButton(page, 'Chords and tab').click();
  for (const [barNumber, cardName] of [
    [25, 'G6 at 0:04'],
    [2, 'D at 0:00'],
    [20, 'Gm7 at 0:03'],
  ] as const) {
    await seekToBar(barNumber);
    await expect(getButton(page, cardName)).toHaveAttribute('aria-pressed', 'true');
    await expect(getButton(page, cardName)).toBeInViewport({ ratio: 0.9 });
    await expect(getCursor(getButton(page, `Bar ${barNumber}`))).toBeInViewport({ ratio: 0.99 });
  }

  await test.step('a wheel scroll suspends following', async () => {
    await getButton(page, 'Gm7 at 0:03').hover();
    await page.mouse.wheel(-5000, 0);
    await expect(getButton(page, 'C at 0:00')).toBeInViewport();
    await page.clock.setFixedTime(Date.now());
    await page.mouse.wheel(-100, 0);
    await seekToBar(24);
    await expect(getButton(page, 'F6 at 0:04')).toHaveAttribute('aria-pressed', 'true');
    await expect(getCursor(getButton(page, 'Bar 24'))).toBeInViewport();
    await expect(getButton(page, 'C at 0:00')).toBeInViewport();
  });

  await test.step('the score keeps its offset under another screen', async () => {
    await getButton(page, 'Post options').click();
    await getButton(page, 'Edit').click();
    await expect(getButton(page, 'Bar 24')).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(getCursor(getButton(page, 'Bar 24'))).toBeInViewport({ ratio: 0.99 });
  });
});
