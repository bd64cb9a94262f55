import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TabField, TimelineEditor } from '@/features/editor';

import { fakeVideoPlayers } from './support/fake-expo-video';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';
import { mockSmallWindow } from './support/window-size';

const TAB_TEXT = 'G|1-2-|3-4-|\nD|----|----|\nA|----|----|\nE|----|----|';
const TIMELINE_WIDTH = 400;

async function renderEditor({ chordMarks = [], analysis = {}, ...props } = {}) {
  const onChange = jest.fn();
  await renderScreen(() => (
    <TimelineEditor
      videoUri="file:///take.mp4"
      trimStartMs={2000}
      durationMs={10_000}
      instrument="bass"
      tuning="Bass standard"
      tabText={TAB_TEXT}
      initialTimeline={{ chordMarks, tabSyncPoints: [] }}
      analysis={{ waveformPeaks: null, onsetTimesMs: null, progress: null, ...analysis }}
      submitLabel="Next"
      onChange={onChange}
      onSubmit={jest.fn()}
      onBack={jest.fn()}
      {...props}
    />
  ));
  fireEvent(screen.getByLabelText('Timeline'), 'layout', {
    nativeEvent: { layout: { width: TIMELINE_WIDTH, height: 100 } },
  });
  return { getTimeline: () => onChange.mock.lastCall[0] };
}

async function dragTimeline(x: number, y: number, distance: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('timeline-pan'), [
      { state: State.BEGAN, x, y },
      { state: State.ACTIVE, x: x + distance / 2, y },
      { state: State.END, x: x + distance, y },
    ]),
  );
}

describe('TimelineEditor', () => {
  it('scrubs within the trim range and builds a chord on the keypad', async () => {
    const { getTimeline } = await renderEditor();
    await dragTimeline(300, 70, -120);
    expect(fakeVideoPlayers[0].currentTime).toBe(5);

    for (const name of ['Step forward', 'D', '7', 'Bass note', 'F', 'Sharp'])
      await pressButton(name);
    expect(getTimeline().chordMarks).toEqual([{ atMs: 3500, chord: 'D7/F#' }]);
    for (const name of ['Undo', 'Undo', 'Redo']) await pressButton(name);
    expect(getTimeline().chordMarks).toEqual([{ atMs: 3500, chord: 'D7/F' }]);
  });

  it('drags a mark at the zoom that a pinch set', async () => {
    const { getTimeline } = await renderEditor({ chordMarks: [{ atMs: 0, chord: 'Am' }] });
    await act(async () =>
      fireGestureHandler(getByGestureTestId('timeline-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2.5 },
      ]),
    );
    await dragTimeline(TIMELINE_WIDTH / 2 + 10, 20, 100);
    expect(getTimeline().chordMarks).toEqual([{ atMs: 1000, chord: 'Am' }]);
  });

  it('opens a drum post on the tab track, without Sync tab', async () => {
    await renderEditor({
      instrument: 'drums',
      tuning: '',
      tabText: 'HH|x-x-x-x-|\nSD|--o---o-|\nBD|o---o---|',
    });
    expect(screen.getByRole('button', { name: 'Tap for Bar 1' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sync tab' })).toBeNull();
  });

  it('keeps a typed progression when its sheet is closed', async () => {
    await renderEditor();
    await pressButton('Progression');
    fireEvent.changeText(screen.getByLabelText('Chord or progression'), 'Am F C G');

    await pressButton('Close');
    await pressButton('Progression');

    expect(screen.getByLabelText('Chord or progression')).toHaveDisplayValue('Am F C G');
  });

  it('clears a track after a confirmation', async () => {
    const { getTimeline } = await renderEditor({ chordMarks: [{ atMs: 0, chord: 'Am' }] });
    await pressButton('Clear');
    await pressButton('Clear all');
    expect(getTimeline().chordMarks).toEqual([]);
  });

  it('lets a screen reader tap a note, which starts playback, and drags its point', async () => {
    const { getTimeline } = await renderEditor();
    await pressControl('radio', 'Tab');
    await pressControl('radio', 'By note');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Tap for Bar 1' })));
    expect(fakeVideoPlayers[0].playing).toBe(true);
    expect(screen.getByRole('button', { name: 'Tap for Bar 1, note 2' })).toBeOnTheScreen();

    await pressButton('Pause');
    await pressButton('Go to start');
    await dragTimeline(TIMELINE_WIDTH / 2 + 10, 20, 40);
    expect(getTimeline().tabSyncPoints).toEqual([{ atMs: 1000, eventIndex: 0 }]);
  });

  it('accepts one suggestion and dismisses the rest', async () => {
    const value = [
      { atMs: 0, chord: 'C' },
      { atMs: 2000, chord: 'G' },
    ];
    const { getTimeline } = await renderEditor({
      analysis: { suggestChords: async () => ({ status: 'done', value }) },
    });
    await pressButton('Suggest chords');
    await pressControl('radio', 'Suggested G at 0:02.0');
    for (const name of ['Accept', 'Dismiss all']) await pressButton(name);
    expect(getTimeline().chordMarks).toEqual([value[1]]);
  });

  it('moves the playhead to the first point that Sync tab returns', async () => {
    const value = [{ atMs: 7000, eventIndex: 0 }];
    const { getTimeline } = await renderEditor({
      analysis: { syncTab: async () => ({ status: 'done', value }) },
    });
    await pressControl('radio', 'Tab');
    await pressButton('Sync tab');
    expect(getTimeline().tabSyncPoints).toEqual(value);
    expect(fakeVideoPlayers[0].currentTime).toBe(9);
  });

  it('shows why an analysis gave no result and stays usable', async () => {
    const suggestChords = async () => ({ status: 'failed', message: 'No chords heard' });
    const { getTimeline } = await renderEditor({ analysis: { suggestChords } });
    await pressButton('Suggest chords');
    expect(await screen.findByRole('alert')).toHaveTextContent('No chords heard');
    await pressButton('E');
    expect(getTimeline().chordMarks).toEqual([{ atMs: 0, chord: 'E' }]);
  });

  it('cancels a running analysis', async () => {
    const cancel = jest.fn();
    await renderEditor({ analysis: { cancel, progress: { label: 'Listening', fraction: 0.5 } } });
    expect(screen.getByText('Listening')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(cancel).toHaveBeenCalledTimes(1);
  });
});

describe('TimelineEditor on a small screen with large text', () => {
  mockSmallWindow();

  it('shortens its labels and has every modifier in one row', async () => {
    const { getTimeline } = await renderEditor();
    expect(screen.getByText('Tap to place')).toBeOnTheScreen();
    expect(screen.getByText('Suggest chords')).toHaveProp('maxFontSizeMultiplier', 1.15);

    for (const name of ['C', 'aug']) await pressButton(name);
    expect(getTimeline().chordMarks).toEqual([{ atMs: 0, chord: 'Caug' }]);
  });
});

describe('TabField', () => {
  function renderField(value: string) {
    const onChangeText = jest.fn();
    render(
      <TabField
        value={value}
        onChangeText={onChangeText}
        setup={{ instrument: 'bass', tuning: 'Drop D', capoFret: 0 }}
        onSetupChange={jest.fn()}
      />,
    );
    return onChangeText;
  }

  it.each([
    ['vocals', 'Lyrics', 0],
    ['piano', 'Notes', 0],
    ['other', 'Tab', 1],
  ])('labels the field of instrument %s "%s"', (instrument, label, staffButtonCount) => {
    render(
      <TabField
        value=""
        onChangeText={jest.fn()}
        setup={{ instrument, tuning: '', capoFret: 0 }}
        onSetupChange={jest.fn()}
      />,
    );
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Blank staff' })).toHaveLength(staffButtonCount);
  });

  it('turns off text correction and previews the staff', () => {
    renderField(TAB_TEXT);
    expect(screen.getByLabelText('Tab').props).toMatchObject({
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
      keyboardType: 'ascii-capable',
    });
    expect(screen.getByText('Preview: 2 bars')).toBeOnTheScreen();
  });

  it("appends a blank staff in the post's tuning", async () => {
    const onChangeText = renderField('Intro\n');
    await pressButton('Blank staff');
    expect(onChangeText.mock.lastCall[0].replace(/[|-]/g, '')).toBe('Intro\n\nG\nD\nA\nD');
  });

  it('keeps text past the limit and says so', () => {
    renderField('-'.repeat(5001));
    expect(screen.getByLabelText('Tab').props.value).toHaveLength(5001);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Max 5,?000 characters/);
  });
});
