import type { Page } from '@playwright/test';
import { CHORD_FORMAT_HINT } from '@riffcue/contracts';

import { advanceSteps, publishAndWatch, startDraft } from './support/create-flow';
import { expect, test } from './support/fixtures';
import { expectAccessible, getButton } from './support/page-helpers';
import { createTestUser } from '../support/test-users';
import { generateTestVideo } from '../support/test-video';

const STAFF = [
  '   Am   G    C    F',
  'e|---0|---3|---0|---1|',
  'B|----|----|----|----|',
  'G|----|----|----|----|',
  'D|----|----|----|-3--|',
  'A|-0--|----|-3--|----|',
  'E|----|-3--|----|----|',
].join('\n');

async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

async function dragMouse(page: Page, x: number, y: number, distance: number) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 5 });
  await page.mouse.up();
}

/** Drags the filmstrip to the left. At the default zoom, 40 pixels are one second. */
async function scrubForward(page: Page, distance: number) {
  const box = (await page.getByRole('group', { name: 'Timeline' }).boundingBox())!;
  await dragMouse(page, box.x + box.width - 70, box.y + box.height - 30, -distance);
}

/** Resolves to the video's position at the first frame at or after timeMs. */
function waitForVideoTime(page: Page, timeMs: number) {
  return page.locator('video:visible').evaluate(async (video: HTMLVideoElement, targetMs) => {
    while (video.currentTime * 1000 < targetMs) await new Promise(requestAnimationFrame);
    return video.currentTime * 1000;
  }, timeMs);
}

/** Taps the pad tapCount times while the video plays; returns the time range of each tap. */
async function tapAlong(page: Page, tapCount: number) {
  const pad = page.getByRole('button', { name: /^Tap for/ });
  await pad.hover();
  const ranges = [];
  for (let index = 0; index < tapCount; index += 1) {
    const startMs = await waitForVideoTime(page, index === 0 ? 0 : ranges[index - 1].endMs + 200);
    await page.mouse.down();
    await page.mouse.up();
    ranges.push({ startMs, endMs: await waitForVideoTime(page, 0) });
  }
  return ranges;
}

function expectTimesInRanges(
  items: { atMs: number }[],
  ranges: { startMs: number; endMs: number }[],
) {
  ranges.forEach(({ startMs, endMs }, index) => {
    expect(items[index].atMs).toBeGreaterThan(startMs - 150);
    expect(items[index].atMs).toBeLessThan(endMs + 150);
  });
}

async function getOnlyPost(user) {
  const { items } = await user.api.listUserPosts({ params: { id: user.id }, query: {} });
  return (await user.api.getPost({ params: { id: items[0].id } })).post;
}

test('acceptance 4: chords added at 0:05 and 0:10 highlight at their times', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  await openApp(user);
  await startDraft(page, await generateTestVideo({ durationMs: 13_000 }));
  await advanceSteps(page, 'Details', 'Add chords');

  await scrubForward(page, 200);
  await clickButtons(page, 'A', 'Minor');
  await scrubForward(page, 160);
  await clickButtons(page, 'G', 'Bass note', 'B', 'Zoom in');
  const markBox = (await page.getByRole('radio', { name: 'G/B at 0:09.0' }).boundingBox())!;
  await dragMouse(page, markBox.x + 20, markBox.y + 15, 84);
  await clickButtons(page, 'Nudge earlier', 'Delete');
  await expect(page.getByRole('radio', { name: /^G\/B/ })).toBeHidden();
  await clickButtons(page, 'Undo');
  await expect(page.getByRole('radio', { name: 'G/B at 0:10.0' })).toBeChecked();
  await expectAccessible(page);
  await advanceSteps(page, 'Ready to post');
  await publishAndWatch(page);

  const { chordMarks } = await getOnlyPost(user);
  expect(chordMarks).toEqual([
    { atMs: 5000, chord: 'Am' },
    { atMs: 10_000, chord: 'G/B' },
  ]);
  await expect(page.getByRole('img', { name: 'First chord Am' })).toBeVisible();
  for (const { atMs, chord } of chordMarks) {
    const highlightTime = await page.waitForFunction(
      (label) =>
        document.querySelector(`[aria-label="${label}"]`) &&
        document.querySelector('video')!.currentTime * 1000,
      `Current chord ${chord}`,
    );
    // The sync benchmark measures the exact delay; this bound holds on a loaded machine.
    const delayMs = (await highlightTime.jsonValue()) - atMs;
    expect(delayMs).toBeGreaterThan(-250);
    expect(delayMs).toBeLessThan(1500);
  }
});

test('acceptance 5: the chord H7 is rejected with a format hint', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createTestUser(server));
  await startDraft(page, await generateTestVideo());
  await advanceSteps(page, 'Details', 'Add chords');

  await clickButtons(page, 'Type…');
  const chordInput = page.getByRole('textbox', { name: 'Chord or progression' });
  await chordInput.fill('H7');
  await clickButtons(page, 'Add chord');
  await expect(page.getByRole('alert')).toContainText(CHORD_FORMAT_HINT);

  await chordInput.fill('f#m');
  await clickButtons(page, 'Add chord');
  await expect(page.getByRole('radiogroup', { name: 'Marks' }).getByRole('radio')).toHaveText([
    'F♯m',
  ]);

  await test.step('the keys fit a 320 by 568 screen at the size of a thumb', async () => {
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(getButton(page, 'More keys')).toBeHidden();
    for (const name of ['C', 'B', 'Sharp', 'Bass note', 'Next']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
      const { width, height } = (await getButton(page, name).boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
  });
});

test('a teacher pastes tab, taps 16 changes and the bars, publishes and edits', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const tabText = Array(4).fill(STAFF).join('\n\n');
  await openApp(user);
  await startDraft(page, await generateTestVideo({ durationMs: 20_000, frameRate: 10 }));
  await advanceSteps(page, 'Details');
  await page.getByRole('textbox', { name: 'Tab' }).fill(tabText);
  await expect(page.getByText('Preview: 16 bars')).toBeVisible();
  await advanceSteps(page, 'Add chords');

  await clickButtons(page, 'Half speed', 'Progression');
  await expect(page.getByText(/^16 changes: Am · G · C · F/)).toBeVisible();
  await clickButtons(page, 'Start tapping');
  const chordRanges = await tapAlong(page, 16);
  await expect(page.locator('video:visible')).toHaveJSProperty('playbackRate', 0.5);
  await clickButtons(page, 'Finish', 'Go to start');

  await page.getByRole('radio', { name: 'Tab', exact: true }).click();
  const barRanges = await tapAlong(page, 3);
  await clickButtons(page, 'Jump back', 'Tap for Bar 1');
  await waitForVideoTime(page, (await waitForVideoTime(page, 0)) + 300);
  await clickButtons(page, 'Pause tab', 'Pause');
  await expectAccessible(page);
  await advanceSteps(page, 'Ready to post');
  await publishAndWatch(page);
  await expect(getButton(page, 'Tab strip')).toBeVisible();

  const post = await getOnlyPost(user);
  expect(post.chordMarks.map(({ chord }) => chord)).toEqual(
    Array(4).fill(['Am', 'G', 'C', 'F']).flat(),
  );
  expectTimesInRanges(post.chordMarks, chordRanges);
  expect(post.tabSyncPoints.map(({ eventIndex }) => eventIndex)).toEqual([0, 2, 4, 5, 0, 1, null]);
  expectTimesInRanges(post.tabSyncPoints, barRanges);

  await clickButtons(page, 'Post options', 'Edit');
  await page.getByRole('textbox', { name: 'Tab' }).fill(tabText.replace('B|----', 'B|--1-'));
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Chords and tab timing' }).click();
  await clickButtons(page, 'Zoom in', 'Zoom in');
  await page.getByRole('radio', { name: 'Am at 0:00.0' }).click();
  await clickButtons(page, '7', 'Done', 'Save');
  await expect(getButton(page, 'Post options')).toBeVisible();

  const editedPost = await getOnlyPost(user);
  expect(editedPost.chordMarks).toEqual(post.chordMarks.with(0, { atMs: 0, chord: 'Am7' }));
  expect(editedPost.tabSyncPoints.map(({ eventIndex }) => eventIndex)).toEqual([
    0,
    3,
    5,
    6,
    0,
    2,
    null,
  ]);
});
