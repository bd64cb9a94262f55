import { renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getSocket } from '@/api';
import { createApp } from '@/app/create-app';
import { startSession } from '@/features/session';

import { buildOwnProfile, buildUser } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { createFakeServices } from './support/fake-services';
import { pressButton } from './support/user-actions';

it('a screen that throws is reported with the user id, and the way back leads to Feed', async () => {
  const user = buildOwnProfile();
  const malformedUser = buildUser({ instruments: null });
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(getSocket(), 'connect').mockReturnThis();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`riffcue://users/${malformedUser.id}`);
  const getUser = mockEndpoint('getUser', () => ({ user: malformedUser }));
  const services = createFakeServices();
  const App = createApp(services);
  await startSession({ token: 'token', user });
  await renderAsync(<App />);

  await pressButton('Back to Riffcue');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
  expect(Linking.getInitialURL).toHaveBeenCalledTimes(1);
  expect(getUser).toHaveBeenCalledTimes(1);
  expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(user.id);
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    expect.any(TypeError),
    expect.stringContaining('UserProfileScreen'),
  );
});
