import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';

import { RangeProgress } from '@/features/playback';

import { measureViews } from './support/native-tree';

function getFillTransform() {
  const fill = screen.UNSAFE_root.findAll(({ type }) => type === 'View').at(-1);
  return getAnimatedStyle(fill).transform;
}

it.each([
  [500, 0],
  [2000, 195],
  [2001, 195],
  [9000, 390],
])('at %d ms of a range from 1 to 3 s, fills %d of 390 px', async (nextPositionMs, expectedPx) => {
  const positionMs = makeMutable(1500);
  render(<RangeProgress positionMs={positionMs} startMs={1000} endMs={3000} />);
  await measureViews();
  await waitFor(() => expect(getFillTransform()).toEqual([{ translateX: 97.5 }]));

  act(() => positionMs.set(nextPositionMs));
  await waitFor(() => expect(getFillTransform()).toEqual([{ translateX: expectedPx }]));
});
