import { createPostSchema } from '@riffcue/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createDraft, replaceDraftVideo } from './create-draft';
import { getTrimmedTimeline, mergeTrimmedTimeline } from './draft-timeline';
import type { PostDraft } from './post-draft';
import { buildPostInput } from './post-input';

const VIDEO = { id: 'video', fileSizeBytes: 1000, durationMs: 20_000, isRecording: false };
const GEAR_ITEM = { id: 'amp-id', type: 'amp', name: 'AC15' } as const;

function buildTabText(frets: string) {
  const emptyRow = '-'.repeat(frets.length);
  return `G|${frets}|\nD|${emptyRow}|\nA|${emptyRow}|\nE|${emptyRow}|`;
}

function buildDraft(trimStartMs: number, trimEndMs: number): PostDraft {
  const draft = createDraft(VIDEO, { instruments: ['bass'], skillLevel: 'pro', gear: [] }, null);
  const tabText = buildTabText('-0-1-2-3-4-');
  return {
    ...draft,
    trimStartMs,
    trimEndMs,
    details: { ...draft.details, tabText },
    sourceTimeline: {
      syncedTabText: tabText,
      chordMarks: [
        { atMs: 1000, chord: 'Am' },
        { atMs: 5000, chord: 'C' },
        { atMs: 15_000, chord: 'G' },
      ],
      tabSyncPoints: [
        { atMs: 0, eventIndex: 0 },
        { atMs: 16_000, eventIndex: 4 },
      ],
    },
  };
}

it('keeps each mark on its sound, and the chord held at trimStartMs', () => {
  expect(getTrimmedTimeline(buildDraft(3000, 13_000))).toEqual({
    chordMarks: [
      { atMs: 0, chord: 'Am' },
      { atMs: 2000, chord: 'C' },
    ],
    tabSyncPoints: [
      { atMs: 1000, eventIndex: 1 },
      { atMs: 9000, eventIndex: 3 },
    ],
  });
});

it('restores marks outside the range when the trim is widened after an edit', () => {
  const draft = buildDraft(3000, 13_000);
  const timeline = getTrimmedTimeline(draft);
  const sourceTimeline = mergeTrimmedTimeline(draft, {
    ...timeline,
    chordMarks: [...timeline.chordMarks, { atMs: 6000, chord: 'F' }],
  });
  const { chordMarks } = getTrimmedTimeline({ ...buildDraft(0, 20_000), sourceTimeline });
  expect(chordMarks.map(({ chord, atMs }) => `${chord}@${atMs}`)).toEqual([
    'Am@1000',
    'Am@3000',
    'C@5000',
    'F@9000',
    'G@15000',
  ]);
});

it('does not restore marks that the user removed', () => {
  const draft = buildDraft(3000, 13_000);
  const emptyTimeline = { chordMarks: [], tabSyncPoints: [] };
  const sourceTimeline = mergeTrimmedTimeline(draft, emptyTimeline);
  expect(getTrimmedTimeline({ ...draft, sourceTimeline })).toEqual(emptyTimeline);
});

it('remaps sync points after the tab text changes', () => {
  const draft = buildDraft(0, 20_000);
  draft.details.tabText = buildTabText('-0-9-1-2-3-4-');
  expect(getTrimmedTimeline(draft).tabSyncPoints.map(({ eventIndex }) => eventIndex)).toEqual([
    0, 5,
  ]);
});

it('keeps details and marks when the video is replaced', () => {
  const draft = buildDraft(3000, 13_000);
  const replaced = replaceDraftVideo(draft, { ...VIDEO, id: 'other', durationMs: 120_000 });
  expect(replaced).toMatchObject({ details: draft.details, trimStartMs: 0, trimEndMs: 90_000 });
  expect(getTrimmedTimeline(replaced)).toEqual(getTrimmedTimeline(draft));
});

it('starts from the remembered instrument, tuning and the gear that is still listed', () => {
  const { details } = createDraft(
    VIDEO,
    { instruments: ['drums'], skillLevel: 'pro', gear: [GEAR_ITEM] },
    { instrument: 'guitar', tuning: 'DADGAD', gearIds: ['removed-id', GEAR_ITEM.id] },
  );
  expect(details).toMatchObject({
    instrument: 'guitar',
    tuning: 'DADGAD',
    gearIds: [GEAR_ITEM.id],
    difficulty: 'pro',
  });
});

it('builds a valid post for any trim range', () => {
  fc.assert(
    fc.property(
      fc.nat(16_000),
      fc.integer({ min: 3000, max: 20_000 }),
      (trimStartMs, durationMs) => {
        const input = buildPostInput(buildDraft(trimStartMs, trimStartMs + durationMs));
        expect(createPostSchema.safeParse(input).error).toBeUndefined();
      },
    ),
    { seed: 1 },
  );
});
