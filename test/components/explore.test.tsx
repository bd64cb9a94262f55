import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ExploreScreen } from '@/features/explore';

import { buildPage, buildPost, buildUser } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';

it('combines filters, drops the tuning for drums, and clears them from the empty state', async () => {
  const chordMarks = ['Am', 'Bb', 'Am', 'C', 'Gmaj7'].map((chord, index) => ({
    atMs: index * 1000,
    chord,
  }));
  const explorePosts = mockEndpoint('explorePosts', ({ query }) =>
    buildPage(query.instrument ? [] : [buildPost({ chordMarks })]),
  );
  const expectLastQuery = (expected) =>
    waitFor(() => expect(explorePosts.mock.lastCall[0].query).toEqual(expected));
  await renderScreen(ExploreScreen);

  await pressControl('radio', 'Lessons');
  await pressControl('checkbox', 'Has tab');
  await pressButton('Tuning: Any tuning');
  await pressControl('radio', 'Drop D');
  await expectLastQuery({ category: 'lesson', hasTab: true, tuning: 'Drop D' });

  await pressButton('Drums');
  await expectLastQuery({ category: 'lesson', hasTab: true, instrument: 'drums' });

  await pressButton('Clear filters');
  expect(await screen.findByText('Am B♭ C')).toBeOnTheScreen();
});

it('searches users and posts, and keeps text past the limit with a message', async () => {
  const explorePosts = mockEndpoint('explorePosts', () => buildPage([]));
  mockEndpoint('searchUsers', () => buildPage([buildUser()]));
  await renderScreen(ExploreScreen);

  await userEvent.paste(screen.getByLabelText('Search'), ' @low ');
  expect(await screen.findByRole('button', { name: 'Follow @low_end' })).toBeOnTheScreen();
  expect(explorePosts.mock.lastCall[0].query).toEqual({ q: 'low' });

  await userEvent.paste(screen.getByLabelText('Search'), 'a'.repeat(101));
  expect(await screen.findByText('Max 100 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('a'.repeat(101));
});
