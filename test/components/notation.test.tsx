import { parseTab, resolveDiagramSetup } from '@riffcue/music';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { ScrollView, StyleSheet } from 'react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { Path, Text as SvgText } from 'react-native-svg';

import {
  ChordDiagram,
  ChordVoicingPager,
  TabPanel,
  TabStrip,
  TabTextButton,
} from '@/features/notation';
import { updatePlayerPreferences } from '@/features/preferences';

import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const GUITAR = resolveDiagramSetup({ instrument: 'guitar', tuning: 'Standard' }, null);
const BAR_COUNT = 80;
const STAFF = 'G|-1--2--3--4-|\nD|------------|\nA|------------|\nE|------------|';
const LONG_TAB_TEXT = Array(BAR_COUNT).fill(STAFF).join('\n\n');
/** One note every 100 ms. */
const SYNC_POINTS = [0, 4 * BAR_COUNT - 1].map((eventIndex) => ({
  atMs: 100 * eventIndex,
  eventIndex,
}));

function reportLayout(label: string, width: number, height: number) {
  fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: { width, height } } });
}

function pressAt(name: string, locationX: number) {
  fireEvent(screen.getByRole('button', { name }), 'pressIn', { nativeEvent: { locationX } });
  fireEvent.press(screen.getByRole('button', { name }));
}

function listCursorOpacities() {
  return screen
    .queryAllByTestId('tab-cursor', { includeHiddenElements: true })
    .map((cursor) => getAnimatedStyle(cursor).opacity);
}

function findAncestorStyle({ props, parent }, name: string) {
  return StyleSheet.flatten(props.style)?.[name] ?? findAncestorStyle(parent, name);
}

describe('ChordDiagram', () => {
  it.each([
    ['guitar', 'Standard', null, 'Em frets 0 2 2 0 0 0'],
    ['guitar', 'Half-step down', null, 'Em frets 0 2 2 0 0 0'],
    ['guitar', 'D A D G B E', null, 'Em frets 2 2 2 0 0 0'],
    ['bass', 'Bass standard', null, 'Em on bass'],
    ['guitar', 'my own', 'piano', 'Em on piano'],
    ['guitar', 'my own', null, undefined],
  ])('for %s in %s with the preference %s shows %s', (instrument, tuning, preference, expected) => {
    render(
      <ChordDiagram
        symbol="Em"
        setup={resolveDiagramSetup({ instrument, tuning }, preference)}
        width={68}
      />,
    );
    expect(screen.queryByRole('img')?.props['aria-label']).toBe(expected);
  });

  it('mirrors the strings for a left-handed viewer', () => {
    render(<ChordDiagram symbol="Em7" setup={GUITAR} width={68} isActive />);
    const listDotXs = (isLeftHanded: boolean) => {
      act(() => updatePlayerPreferences({ isLeftHanded }));
      const dots = screen
        .UNSAFE_getAllByType(Path)
        .find(({ props }) => props.fill === 'currentColor');
      return [...dots.props.d.matchAll(/M([\d.]+) [\d.]+a([\d.]+)/g)].map(([, left, radius]) =>
        Math.round(Number(left) + Number(radius)),
      );
    };
    expect([listDotXs(false), listDotXs(true)]).toEqual([[18], [68 - 18]]);
  });
});

it('ChordVoicingPager pages through the other voicings', () => {
  render(<ChordVoicingPager symbol="Am" setup={GUITAR} />);
  expect(screen.getByRole('button', { name: 'Previous shape' })).toBeDisabled();
  fireEvent.scroll(screen.getByRole('img', { name: 'Am frets 5 7 7 5 5 5' }), {
    nativeEvent: { contentOffset: { x: 184 } },
  });
  expect(screen.getByText(/^Shape 2 of/)).toBeOnTheScreen();
});

it('TabStrip mounts only the tiles around the cursor and seeks to a tapped note', async () => {
  const positionMs = makeMutable(0);
  const onSeek = jest.fn();
  render(
    <TabStrip
      tab={parseTab(LONG_TAB_TEXT)}
      syncPoints={SYNC_POINTS}
      positionMs={positionMs}
      onSeek={onSeek}
    />,
  );
  reportLayout('Tab strip', 300, 60);
  await waitFor(() => expect(listCursorOpacities()).toEqual([1, 0, 0, 0, 0]));

  act(() => positionMs.set(20_000));
  await waitFor(() => expect(listCursorOpacities()).toEqual([0, 0, 1, 0, 0, 0]));
  pressAt('Tab strip', 118);
  expect(onSeek).toHaveBeenCalledWith(20_100);
});

describe('TabPanel', () => {
  it('draws the lines in view, follows the cursor and seeks to a tapped note', async () => {
    const positionMs = makeMutable(0);
    const onSeek = jest.fn();
    render(
      <TabPanel
        tabText={LONG_TAB_TEXT}
        syncPoints={SYNC_POINTS}
        positionMs={positionMs}
        onSeek={onSeek}
      />,
    );
    reportLayout('Tab staff', 358, 140);
    expect(screen.getAllByRole('button').length).toBeLessThan(10);
    pressAt('Bar 2', 300);
    expect(onSeek).toHaveBeenCalledWith(700);

    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
    act(() => positionMs.set(20_000));
    await waitFor(() => expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(0));
    fireEvent.scroll(screen.getByLabelText('Tab staff'), {
      nativeEvent: { contentOffset: scrollTo.mock.lastCall[0] },
    });
    expect(screen.getByRole('button', { name: 'Bar 51' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Bar 2' })).toBeNull();
  });

  it('draws the remaining lines when the tab is shortened below the scroll offset', () => {
    const props = { syncPoints: [], positionMs: makeMutable(0) };
    render(<TabPanel {...props} tabText={LONG_TAB_TEXT} />);
    reportLayout('Tab staff', 358, 140);
    fireEvent.scroll(screen.getByLabelText('Tab staff'), {
      nativeEvent: { contentOffset: { y: 4000 } },
    });

    screen.rerender(<TabPanel {...props} tabText={STAFF} />);
    fireEvent(screen.getByLabelText('Tab staff'), 'contentSizeChange');
    expect(screen.getByLabelText('Bar 1')).toBeOnTheScreen();
  });

  it('places a staff below the measured text above it', () => {
    render(<TabPanel tabText={`Slowly\n\n${STAFF}`} syncPoints={[]} positionMs={makeMutable(0)} />);
    reportLayout('Tab staff', 358, 140);
    expect(screen.getByText('Slowly')).not.toBeVisible();

    fireEvent(screen.getByText('Slowly'), 'layout', { nativeEvent: { layout: { height: 34 } } });
    expect(screen.getByText('Slowly')).toBeVisible();
    expect(findAncestorStyle(screen.getByLabelText('Bar 1'), 'top')).toBe(34);
  });

  it('keeps chord names, lyrics and other text, and has no cursor without sync points', () => {
    render(
      <TabPanel
        tabText={`<b>Slowly</b>\n\n   Bb\n${STAFF}\n   la la`}
        syncPoints={[]}
        positionMs={makeMutable(0)}
      />,
    );
    reportLayout('Tab staff', 358, 140);
    expect(screen.getByText('<b>Slowly</b>')).toHaveStyle({ fontVariant: ['no-contextual'] });
    expect(screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.children)).toEqual([
      '1234',
      'B♭',
      'la',
      'la',
    ]);
    expect(listCursorOpacities()).toEqual([]);
  });
});

it('TabTextButton shows and copies the text as typed', async () => {
  const tabText = `[tab]${STAFF.replace(/--/g, '—')}[/tab]`;
  await renderScreen(() => <TabTextButton tabText={tabText} instrument="bass" />);
  await pressButton('Original text');
  await pressButton('Copy tab');
  expect(screen.getByText(tabText)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(tabText);
});
