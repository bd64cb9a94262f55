import { act, fireEvent, screen } from '@testing-library/react-native';

import { PlayerScreen } from '@/features/player';

import { buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

/** A large card and its gap. */
const ITEM_WIDTH_PX = 156;
const CARD_NAME_PATTERN = /^Am at /;

/** Card n is the chord at second n. */
function listMountedIndexes() {
  return screen
    .getAllByRole('button', { name: CARD_NAME_PATTERN })
    .map(({ props }) => Number(props.accessibilityLabel.slice(-2)));
}

function fireRowEvent(eventName: string, cardIndex: number) {
  fireEvent(screen.getAllByRole('button', { name: CARD_NAME_PATTERN })[0], eventName, {
    nativeEvent: { contentOffset: { x: cardIndex * ITEM_WIDTH_PX } },
  });
}

it('mounts one card beyond the viewport during playback, and five during a swipe', async () => {
  const chordMarks = Array.from({ length: 30 }, (_, index) => ({
    atMs: index * 1000,
    chord: 'Am',
  }));
  const post = buildPost({ chordMarks, durationMs: 30_000 });
  mockEndpoint('getPost', () => ({ post }));
  await renderScreen(PlayerScreen, { params: { postId: post.id } });
  await pressButton('Chords and tab');
  await pressButton('Pause');
  await pressButton('Am at 0:00');
  const lastIndex = listMountedIndexes().at(-1);

  await pressButton('Am at 0:01');
  fireRowEvent('scroll', 1);
  expect(listMountedIndexes().at(-1)).toBe(lastIndex);
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(listMountedIndexes().at(-1)).toBe(lastIndex + 1);

  fireRowEvent('scrollBeginDrag', 1);
  expect(listMountedIndexes().at(-1)).toBe(lastIndex + 5);
  fireRowEvent('scroll', 20);
  expect(listMountedIndexes()).toEqual(expect.arrayContaining([0, 1, 15, 20, 27]));
  expect(listMountedIndexes()).not.toContain(14);
});
