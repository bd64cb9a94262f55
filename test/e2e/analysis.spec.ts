import type { Page } from '@playwright/test';
import type { Post } from '@riffcue/contracts';

import { advanceSteps, publishAndWatch, startDraft } from './support/create-flow';
import { expect, test } from './support/fixtures';
import { expectAccessible, getButton } from './support/page-helpers';
import { LESSON_CHORDS, LESSON_TAB, renderLessonVideo } from '../support/audio/lesson-video';
import { findMaxTimingErrorMs } from '../support/audio/timing-error';
import type { AppServer } from '../support/browser/app-server';
import { publishTestPost } from '../support/test-posts';
import { createTestUser } from '../support/test-users';

const ANALYSIS_TIMEOUT = { timeout: 90_000 };

async function listRowIds({ context }: AppServer, tableName: 'uploads' | 'analyses') {
  const { rows } = await context.database.read.query(`SELECT id FROM ${tableName}`);
  return rows.map((row) => row.id);
}

async function requestTabSync(page: Page) {
  await page.getByRole('radio', { name: 'Tab', exact: true }).click();
  await getButton(page, 'Sync tab').click();
}

async function suggestChords(page: Page) {
  await getButton(page, 'Suggest chords').click();
  await expect(getButton(page, 'Accept all')).toBeVisible(ANALYSIS_TIMEOUT);
}

async function openPostEditor(page: Page) {
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('button', { name: 'Chords and tab timing' }).click();
}

function expectSyncedTab({ tabSyncPoints }: Post, eventTimesMs: number[]) {
  expect(tabSyncPoints.map(({ eventIndex }) => eventIndex)).toEqual([...eventTimesMs.keys()]);
  expect(findMaxTimingErrorMs(tabSyncPoints, eventTimesMs)).toBeLessThan(50);
}

test('publishes a fully synced post from a picked video and pasted tab, with no manual mark', async ({
  page,
  server,
  openApp,
}) => {
  const lesson = await renderLessonVideo('Standard', 0);
  const user = await createTestUser(server);
  await openApp(user);
  await startDraft(page, lesson.video);
  await advanceSteps(page, 'Details');
  await page.getByRole('radio', { name: 'Lesson' }).click();
  await page.getByRole('textbox', { name: 'Tab' }).fill(LESSON_TAB);
  await advanceSteps(page, 'Add chords');
  expect(await listRowIds(server, 'uploads')).toEqual([]);

  await suggestChords(page);
  const uploads = await listRowIds(server, 'uploads');
  await expect(getButton(page, 'Snap')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Accept all').click();
  await requestTabSync(page);
  await expect(page.getByText('Tab synced')).toBeVisible(ANALYSIS_TIMEOUT);
  await advanceSteps(page, 'Ready to post');
  await publishAndWatch(page);

  const { items } = await user.api.listUserPosts({ params: { id: user.id }, query: {} });
  const post = items[0]!;
  expect(post.chordMarks.map(({ chord }) => chord)).toEqual(LESSON_CHORDS);
  expect(findMaxTimingErrorMs(post.chordMarks, lesson.chordTimesMs)).toBeLessThan(50);
  expectSyncedTab(post, lesson.eventTimesMs);
  expect(await listRowIds(server, 'uploads')).toEqual(uploads);
});

test('suggests chords around an existing mark and syncs the tab in Edit, for a capo', async ({
  page,
  server,
  openApp,
}) => {
  const lesson = await renderLessonVideo('Standard', 2);
  const user = await createTestUser(server);
  const ownMark = { atMs: lesson.chordTimesMs[1]!, chord: 'D/F#' };
  const { id } = await publishTestPost(
    user,
    { trimEndMs: lesson.durationMs, capoFret: 2, tabText: LESSON_TAB, chordMarks: [ownMark] },
    lesson.video,
  );
  await openApp(user, `/posts/${id}`);
  await openPostEditor(page);

  await suggestChords(page);
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('radio', { name: /^Suggested/ })).toHaveCount(0);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await getButton(page, 'Redo').click();
  await getButton(page, 'Accept all').click();
  await requestTabSync(page);
  await expect(page.getByText('Tab synced')).toBeVisible(ANALYSIS_TIMEOUT);
  await getButton(page, 'Done').click();
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await getButton(page, 'Save').click();
  await response;

  const { post } = await user.api.getPost({ params: { id } });
  expect(post.chordMarks.map(({ chord }) => chord)).toEqual(LESSON_CHORDS.with(1, ownMark.chord));
  expect(post.chordMarks[1]).toEqual(ownMark);
  expectSyncedTab(post, lesson.eventTimesMs);
});

test('keeps manual marks when an analysis is offline, cancelled or hears nothing', async ({
  page,
  server,
  openApp,
}) => {
  const user = await createTestUser(server);
  const { id } = await publishTestPost(user, {
    tabText: LESSON_TAB,
    chordMarks: [{ atMs: 500, chord: 'Am' }],
  });
  await openApp(user, `/posts/${id}`);
  await openPostEditor(page);

  await page.route('**/analyses', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Suggest chords').click();
  await expect(page.getByText('You’re offline. Try again later')).toBeVisible();

  // Leaves the first poll unanswered, so that the analysis cannot end before Cancel is pressed.
  await page.route('**/analyses/*', () => undefined, { times: 1 });
  const poll = page.waitForRequest('**/analyses/*');
  await getButton(page, 'Suggest chords').click();
  await poll;
  await expect(page.getByRole('progressbar', { name: /listen/i })).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect.poll(() => listRowIds(server, 'analyses')).toEqual([]);

  await getButton(page, 'Suggest chords').click();
  await expect(page.getByText('We hear no chords in this clip')).toBeVisible(ANALYSIS_TIMEOUT);
  await expect(page.getByRole('radio', { name: 'Am at 0:00.5' })).toBeVisible();
  await requestTabSync(page);
  await expect(page.getByText('This tab doesn’t match')).toBeVisible(ANALYSIS_TIMEOUT);
});
