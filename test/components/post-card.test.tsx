import { screen, within } from '@testing-library/react-native';

import { PlayerScreen } from '@/features/player';

import { buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';

async function renderPost(overrides) {
  const post = buildPost(overrides);
  mockEndpoint('getPost', () => ({ post }));
  await renderScreen(PlayerScreen, { params: { postId: post.id } });
  return screen.findByLabelText(/^Chords and /);
}

it('keeps every tag in one scrolling row', async () => {
  await renderPost({ category: 'lesson', capoFret: 2 });

  const row = screen.getByLabelText('Tags');
  expect(row).toHaveProp('horizontal', true);
  for (const tag of ['Guitar', 'Lesson', 'Standard', 'Capo 2', 'Beginner level']) {
    expect(within(row).getByText(tag)).toBeOnTheScreen();
  }
});

it.each([
  ['vocals', 'Lyrics'],
  ['piano', 'Notes'],
  ['other', 'Tab'],
])('labels the text of instrument %s "%s"', async (instrument, label) => {
  const panelButton = await renderPost({ instrument, tuning: '', tabText: 'Leave the light on' });
  expect(panelButton).toHaveTextContent(label);

  await pressButton(`Chords and ${label.toLowerCase()}`);
  expect(screen.getByText(label)).toBeOnTheScreen();
  await pressButton('Original text');
  expect(screen.getByLabelText(`Copy ${label.toLowerCase()}`)).toBeOnTheScreen();
});

it('labels the tab with the capo of the post after the viewer removes the capo', async () => {
  await renderPost({ capoFret: 2, tabText: 'Let it ring', chordMarks: [{ atMs: 0, chord: 'G' }] });
  for (const name of ['Chords and tab', 'Key, capo', 'Capo down', 'Capo down'])
    await pressButton(name);
  expect(screen.getByText('The tab stays as played: capo 2.')).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.queryByText('Capo 2')).toBeNull();

  await pressControl('radio', 'Tab');
  expect(screen.getByText('Capo 2')).toBeOnTheScreen();
});

it('labels tabText as notes and disables mirroring on a piano post', async () => {
  const chordMarks = [{ atMs: 0, chord: 'C' }];
  await renderPost({ instrument: 'piano', tuning: '', tabText: 'Use the pedal', chordMarks });
  await pressButton('Chords and notes');
  expect(screen.getByLabelText('Left hand')).toBeDisabled();

  for (const name of ['Key, capo', 'Transpose up']) await pressButton(name);
  expect(screen.getByText('The notes stay as written.')).toBeOnTheScreen();
});
