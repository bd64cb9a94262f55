import { screen, within } from '@testing-library/react-native';

import { PlayerScreen } from '@/features/player';

import { buildPost } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

async function renderPost(overrides) {
  const post = buildPost(overrides);
  mockEndpoint('getPost', () => ({ post }));
  await renderScreen(PlayerScreen, { params: { postId: post.id } });
  return screen.findByLabelText('Chords and tab');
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

  await pressButton('Chords and tab');
  expect(screen.getByText(label)).toBeOnTheScreen();
  await pressButton('Original text');
  expect(screen.getByLabelText(`Copy ${label.toLowerCase()}`)).toBeOnTheScreen();
});
