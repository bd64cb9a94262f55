import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { PlayerScreen } from '@/features/player';

import { buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';
import { mockSmallWindow } from './support/window-size';

/** A large card and its gap. */
const ITEM_WIDTH_PX = 156;
const CARD_NAME_PATTERN = /^Am at /;

/** Card n is the chord at second n. */
function listMountedIndexes() {
  return screen
    .getAllByRole('button', { name: CARD_NAME_PATTERN })
    .map(({ props }) => Number(props.accessibilityLabel.slice(-2)));
}

function fireRowEvent(eventName: string, cardOffset: number) {
  fireEvent(screen.getAllByRole('button', { name: CARD_NAME_PATTERN })[0], eventName, {
    nativeEvent: { contentOffset: { x: cardOffset * ITEM_WIDTH_PX } },
  });
}

async function renderPlayer(chordCount: number, tabText = '') {
  const chordMarks = Array.from({ length: chordCount }, (_, index) => ({
    atMs: index * 1000,
    chord: 'Am',
  }));
  const post = buildPost({ chordMarks, tabText, durationMs: 60_000 });
  mockEndpoint('getPost', () => ({ post }));
  await renderScreen(PlayerScreen, { params: { postId: post.id } });
  await pressButton('Pause video');
}

mockSmallWindow();

it('mounts one card beyond the viewport during playback, and five during a swipe', async () => {
  await renderPlayer(30);
  await pressButton('Chords and tab');
  await pressButton('Am at 0:00');
  const lastIndex = listMountedIndexes().at(-1);

  await pressButton('Am at 0:01');
  for (const cardOffset of [0.2, 0.7, 1]) {
    fireRowEvent('scroll', cardOffset);
    expect(listMountedIndexes().at(-1)).toBe(lastIndex);
  }
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(listMountedIndexes().at(-1)).toBe(lastIndex + 1);

  fireRowEvent('scrollBeginDrag', 1);
  expect(listMountedIndexes().at(-1)).toBe(lastIndex + 5);
  fireRowEvent('scroll', 20);
  expect(listMountedIndexes()).toEqual(expect.arrayContaining([0, 1, 15, 20, 27]));
  expect(listMountedIndexes()).not.toContain(14);
});

it('keeps the cards before the active one mounted at the end of the row', async () => {
  await renderPlayer(3);
  fireEvent(screen.getByLabelText('Video position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButton('Chords and tab');
  await pressButton('A–B loop');
  expect(listMountedIndexes()).toEqual([0, 1, 2]);
});

it('follows playback again 3 s after a drag', async () => {
  await renderPlayer(30);
  await pressButton('Chords and tab');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  fireRowEvent('scrollEndDrag', 0);
  await pressButton('Am at 0:01');
  expect(scrollTo).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(3000));
  await pressButton('Am at 0:02');
  expect(scrollTo).toHaveBeenCalledWith({ x: 2 * ITEM_WIDTH_PX, animated: true });
});

it('mounts the cards at a dragged offset after the cards change size', async () => {
  await renderPlayer(60, 'Let it ring');
  await pressButton('Chords and tab');
  fireRowEvent('scrollBeginDrag', 0);
  fireRowEvent('scroll', 30);
  expect(listMountedIndexes()).not.toContain(30);

  await pressControl('radio', 'Chords');
  fireRowEvent('contentSizeChange', 30);
  expect(listMountedIndexes()).toEqual(expect.arrayContaining([29, 30, 31, 32]));
});
