import { randomUUID } from 'node:crypto';

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { EditProfileScreen, ProfileSetupScreen } from '@/features/profile';
import { getCurrentUser } from '@/features/session';

import { buildOwnProfile, buildPage } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';

const account = {
  id: randomUUID(),
  email: 'cat@example.com',
  hasPassword: true,
  hasProfile: false,
};

async function fillSetupForm(handle) {
  await userEvent.paste(screen.getByLabelText('Handle'), handle);
  await userEvent.paste(screen.getByLabelText('Display name'), 'Riff Cat');
  await pressControl('checkbox', 'Guitar');
  await pressControl('radio', 'Beginner');
}

describe('Profile setup', () => {
  let updateProfile;
  beforeEach(() => {
    mockEndpoint('checkHandle', ({ query }) => ({ isAvailable: query.handle !== 'riff_cat' }));
    updateProfile = mockEndpoint('updateProfile', () => ({
      user: buildOwnProfile({ id: account.id }),
    }));
  });

  it('names each missing field', async () => {
    await renderScreen(ProfileSetupScreen, { user: account });
    await pressButton('Save profile');

    for (const message of [
      'Use 3 to 24 characters',
      'Enter your name',
      'Pick at least one instrument',
      'Choose a level',
    ]) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
    expect(updateProfile).not.toHaveBeenCalled();
  });

  it('blocks saving while the handle is taken', async () => {
    await renderScreen(ProfileSetupScreen, { user: account });
    await fillSetupForm('@Riff_Cat ');
    expect(await screen.findByText('Handle taken')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled();

    await userEvent.paste(screen.getByLabelText('Handle'), 'Riff.Cat');
    await pressButton('Save profile');

    await waitFor(() => expect(getCurrentUser().hasProfile).toBe(true));
    expect(updateProfile.mock.calls[0][0].body).toEqual({
      handle: 'riff.cat',
      displayName: 'Riff Cat',
      instruments: ['guitar'],
      skillLevel: 'beginner',
      bio: '',
      gear: [],
    });
  });

  it('keeps the form and the avatar after a failed avatar upload', async () => {
    const user = buildOwnProfile({ id: account.id, avatarUrl: 'http://api.invalid/avatar.jpg' });
    const updateAvatar = mockEndpoint('updateAvatar', () => ({ user }));
    updateAvatar.mockRejectedValueOnce(new ApiError('timeout', 'updateAvatar timed out'));
    await renderScreen(ProfileSetupScreen, {
      user: account,
      services: { avatarPicker: { pickAvatar: async () => 'anBlZw==' } },
    });
    await fillSetupForm('riff.cat');
    await pressButton('Add a photo');

    await pressButton('Save profile');
    expect(await screen.findByText('That took too long. Try again.')).toBeOnTheScreen();
    expect(getCurrentUser().hasProfile).toBe(false);

    await pressButton('Save profile');
    await waitFor(() => expect(getCurrentUser()).toEqual(user));
    expect(updateAvatar.mock.calls[1][0].body).toEqual({ imageBase64: 'anBlZw==' });
  });
});

it('Edit profile saves renamed and reordered gear under the same ids, and removes the avatar', async () => {
  const guitar = { id: randomUUID(), type: 'instrument', name: 'Tele' };
  const amp = { id: randomUUID(), type: 'amp', name: 'AC15' };
  const user = buildOwnProfile({ gear: [guitar, amp], avatarUrl: 'http://api.invalid/avatar.jpg' });
  const updateProfile = mockEndpoint('updateProfile', () => ({ user }));
  // Never settles, because a completed save would leave the only screen of the stack.
  const deleteAvatar = mockEndpoint('deleteAvatar', () => new Promise(() => undefined));
  mockEndpoint('suggestGearNames', () =>
    buildPage([{ type: 'instrument', name: 'Fender Telecaster' }]),
  );
  await renderScreen(EditProfileScreen, { user });

  for (const name of [
    'Remove photo',
    'Move AC15 up',
    'Edit Tele',
    'Fender Telecaster',
    'Done',
    'Save profile',
  ]) {
    await pressButton(name);
  }

  await waitFor(() => expect(deleteAvatar).toHaveBeenCalled());
  expect(updateProfile.mock.calls[0][0].body.gear).toEqual([
    amp,
    { ...guitar, name: 'Fender Telecaster' },
  ]);
});

it('asks before closing the gear sheet discards a typed name', async () => {
  mockEndpoint('suggestGearNames', () => buildPage([]));
  await renderScreen(EditProfileScreen);
  await pressButton('Add gear');
  await userEvent.paste(screen.getByLabelText('Make and model'), 'Blues Dr');

  for (const name of ['Close', 'Keep editing']) await pressButton(name);
  expect(await screen.findByLabelText('Make and model')).toHaveDisplayValue('Blues Dr');

  for (const name of ['Close', 'Discard', 'Add gear']) await pressButton(name);
  expect(screen.getByLabelText('Make and model')).toHaveDisplayValue('');
  await pressButton('Close');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
