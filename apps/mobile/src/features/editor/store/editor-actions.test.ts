import {
  chordMarkListSchema,
  findTimelineErrors,
  tabSyncPointListSchema,
} from '@riffcue/contracts';
import { parseTab } from '@riffcue/music';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { createEditorActions } from './editor-actions';
import { createEditorStore, selectTimeline } from './editor-store';

const DURATION_MS = 60_000;
/** Three bars with an event at the start and in the middle of each. */
const TAB_TEXT = [
  'G|1---2---|3---4---|5---6---|',
  ...[...'DAE'].map((label) => `${label}${'|--------'.repeat(3)}|`),
].join('\n');

function createTestEditor({ chordMarks = [], tabSyncPoints = [], onsetTimesMs = null } = {}) {
  const store = createEditorStore({ chordMarks, tabSyncPoints });
  const onLimitExceeded = vi.fn();
  let positionMs = 0;
  const actions = createEditorActions({
    store,
    tab: parseTab(TAB_TEXT),
    durationMs: DURATION_MS,
    onsetTimesMs,
    getPositionMs: () => positionMs,
    onLimitExceeded,
  });
  function seekTo(timeMs) {
    positionMs = timeMs;
    return actions;
  }
  return {
    store,
    actions,
    history: store.temporal.getState(),
    onLimitExceeded,
    seekTo,
    tapTab: (...timesMs) =>
      timesMs.forEach((timeMs) => seekTo(timeMs).tapEvent(store.getState().nextEventIndex)),
    formatMarks: () =>
      store
        .getState()
        .marks.map((mark) => `${mark.chord}${mark.isSuggested ? '?' : ''}@${mark.atMs}`)
        .join(' '),
    formatPoints: () =>
      store
        .getState()
        .syncPoints.map((point) => `${point.eventIndex}@${point.atMs}`)
        .join(' '),
  };
}

function parseMarks(text) {
  return text
    .split(' ')
    .map((entry) => ({ chord: entry.split('@')[0], atMs: Number(entry.split('@')[1]) }));
}

describe('chord marks', () => {
  it('undoes and redoes each edit in one step', () => {
    const { actions, history, seekTo, formatMarks } = createTestEditor();
    actions.selectItem(seekTo(1000.4).placeChord('A'));
    actions.renameSelectedChord('Am');
    actions.moveItem(1000, 1500);
    actions.deleteItems(() => true);

    for (const expected of ['Am@1500', 'Am@1000', 'A@1000', '']) {
      history.undo();
      expect(formatMarks()).toBe(expected);
    }
    history.redo(2);
    expect(formatMarks()).toBe('Am@1000');
  });

  it('keeps a moved mark between its neighbours and inside the video', () => {
    const { actions, formatMarks } = createTestEditor({
      chordMarks: parseMarks('C@1000 G@2000 F@3000'),
    });
    actions.moveItem(1000, -500);
    actions.moveItem(2000, 9000);
    actions.moveItem(3000, 99_000);
    expect(formatMarks()).toBe('C@0 G@2980 F@60000');
  });

  it('taps through a progression, repeats it and steps back on undo', () => {
    const { actions, history, seekTo, formatMarks } = createTestEditor();
    actions.startTapAlong(['C', 'G']);
    [0, 700].forEach((timeMs) => seekTo(timeMs).tapNextChord());
    history.undo();
    [1000, 2000].forEach((timeMs) => seekTo(timeMs).tapNextChord());
    expect(formatMarks()).toBe('C@0 G@1000 C@2000');
  });

  it('resumes the progression after scrubbing back, and corrects the retapped marks', () => {
    const { actions, seekTo, formatMarks } = createTestEditor();
    actions.startTapAlong(['C', 'G', 'Am', 'F']);
    [0, 1300, 2000].forEach((timeMs) => seekTo(timeMs).tapNextChord());
    seekTo(500).resetToPlayhead();
    [1000, 2200, 3000].forEach((timeMs) => seekTo(timeMs).tapNextChord());
    expect(formatMarks()).toBe('C@0 G@1000 Am@2200 F@3000');
  });

  it('refuses mark 201 but still replaces an existing mark', () => {
    const chordMarks = Array.from({ length: 200 }, (_, index) => ({
      atMs: index * 200,
      chord: 'C',
    }));
    const { seekTo, onLimitExceeded } = createTestEditor({ chordMarks });
    expect(seekTo(50_000).placeChord('G')).toBeNull();
    expect(onLimitExceeded).toHaveBeenCalledExactlyOnceWith('Max 200 chords');
    expect(seekTo(210).placeChord('G')).toBe(210);
  });

  it('snaps taps and drags to a nearby onset until snapping is turned off', () => {
    const { actions, seekTo } = createTestEditor({ onsetTimesMs: [1000, 2000] });
    expect(seekTo(1080).placeChord('C')).toBe(1000);
    expect([actions.resolveDrag(1000, 1950), actions.resolveDrag(1000, 1500)]).toEqual([
      2000, 1500,
    ]);
    actions.toggleSnap();
    expect(actions.resolveDrag(1000, 1950)).toBe(1950);
  });
});

describe('suggestions', () => {
  const suggestions = parseMarks('G@0 C@2100 Am@4000 F@6000 E@8000');

  it("leaves the author's marks alone and goes in one undo", () => {
    const { actions, history, formatMarks } = createTestEditor({
      chordMarks: parseMarks('Am@2000'),
    });
    actions.addSuggestions(suggestions);
    expect(formatMarks()).toBe('G?@0 Am@2000 F?@6000 E?@8000');
    history.undo();
    expect(formatMarks()).toBe('Am@2000');
  });

  it('keeps accepted, renamed and moved suggestions when the rest are dismissed', () => {
    const { actions, formatMarks } = createTestEditor();
    actions.addSuggestions(suggestions);
    actions.acceptSuggestions((mark) => mark.atMs === 0);
    actions.moveItem(4000, 4100);
    actions.selectItem(8000);
    actions.renameSelectedChord('E7');
    actions.deleteItems((mark) => mark.isSuggested);
    expect(formatMarks()).toBe('G@0 Am@4100 E7@8000');
  });

  it('outputs undecided suggestions as plain marks', () => {
    const { actions, store } = createTestEditor();
    actions.addSuggestions(suggestions);
    expect(selectTimeline(store.getState()).chordMarks).toStrictEqual(suggestions);
  });
});

describe('tab sync', () => {
  it('syncs by bar and times the last bar like the one before it', () => {
    const { tapTab, formatPoints } = createTestEditor();
    tapTab(1000, 4000, 7000);
    expect(formatPoints()).toBe('0@1000 2@4000 4@7000 5@8500');
  });

  it('syncs by note, without snapping two notes to one onset', () => {
    const { actions, tapTab, formatPoints } = createTestEditor({ onsetTimesMs: [1000] });
    actions.setTapUnit('note');
    tapTab(990, 1100, 1500);
    expect(formatPoints()).toBe('0@1000 1@1100 2@1500');
  });

  it('finishes the bar before a jump back and before a pause', () => {
    const { actions, seekTo, tapTab, formatPoints } = createTestEditor();
    tapTab(0, 1000);
    actions.chooseEvent(0);
    tapTab(2000);
    seekTo(5000).tapEvent(null);
    tapTab(9000);
    expect(formatPoints()).toBe('0@0 2@1000 3@1500 0@2000 1@2500 null@5000 2@9000 3@9500');
  });

  it('replaces the points of a passage that is tapped again', () => {
    const { seekTo, tapTab, formatPoints } = createTestEditor();
    tapTab(0, 1200, 2300);
    seekTo(500).resetToPlayhead();
    tapTab(1000, 2000);
    expect(formatPoints()).toBe('0@0 2@1000 4@2000 5@2850');
  });

  it('moves a point, assigns it another event and undoes a replacement of all points', () => {
    const { actions, history, formatPoints } = createTestEditor({
      tabSyncPoints: [{ atMs: 500, eventIndex: 0 }],
    });
    actions.selectTrack('tab');
    actions.moveItem(500, 800);
    actions.chooseEvent(3);
    actions.replaceSyncPoints([{ atMs: 10, eventIndex: 1 }]);
    expect(formatPoints()).toBe('1@10');
    history.undo();
    expect(formatPoints()).toBe('3@800');
  });
});

it('outputs a timeline that the server accepts after any sequence of edits', () => {
  const times = fc.oneof(fc.nat(300), fc.nat(DURATION_MS), fc.constant(DURATION_MS));
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(8), times), { size: 'medium' }), (steps) => {
      const { store, actions, history, seekTo, tapTab } = createTestEditor({
        onsetTimesMs: [100, 200],
      });
      for (const [editIndex, timeMs] of steps) {
        const { track, marks, syncPoints } = store.getState();
        const item = (track === 'chords' ? marks : syncPoints)[timeMs % 3];
        const edits = [
          () => seekTo(timeMs).placeChord('C'),
          () => actions.addSuggestions([{ atMs: timeMs, chord: 'G' }]),
          () => tapTab(timeMs),
          () => seekTo(timeMs).tapEvent(timeMs % 6),
          () => seekTo(timeMs).tapEvent(null),
          () => actions.selectTrack(timeMs % 2 ? 'chords' : 'tab'),
          () => actions.setTapUnit(timeMs % 2 ? 'note' : 'bar'),
          () => item && actions.moveItem(item.atMs, timeMs),
          () => history.undo(),
        ];
        edits[editIndex]();
      }
      const timeline = selectTimeline(store.getState());
      expect(chordMarkListSchema.parse(timeline.chordMarks)).toEqual(timeline.chordMarks);
      expect(tabSyncPointListSchema.safeParse(timeline.tabSyncPoints).error).toBeUndefined();
      expect(findTimelineErrors({ ...timeline, tabText: TAB_TEXT }, DURATION_MS)).toEqual({});
    }),
    { seed: 1, numRuns: 500 },
  );
});
