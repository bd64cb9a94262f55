import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api';
import { ChangePasswordScreen, ForgotPasswordScreen, ResetPasswordScreen } from '@/features/auth';
import { getCurrentUser } from '@/features/session';

import { buildOwnProfile } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

const email = 'cat@example.com';

it('ForgotPassword requests a code for the normalized e-mail', async () => {
  const requestReset = mockEndpoint('requestPasswordReset');
  const { getCurrentRoute } = await renderScreen(ForgotPasswordScreen, {
    user: null,
    params: { email: 'Cat@Example.com ' },
    routeNames: ['ResetPassword'],
  });
  await pressButton('Send code');
  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'ResetPassword', params: { email } }),
  );
  expect(requestReset.mock.calls[0][0].body).toEqual({ email });
});

it('ResetPassword refuses a wrong code, sends a new one and signs in with it', async () => {
  const user = buildOwnProfile();
  const requestReset = mockEndpoint('requestPasswordReset');
  const confirmReset = mockEndpoint('confirmPasswordReset', () => ({ token: 'token', user }));
  confirmReset.mockRejectedValueOnce(new ApiError('invalid_reset_code', 'code is wrong'));
  await renderScreen(ResetPasswordScreen, { user: null, params: { email } });
  await userEvent.paste(screen.getByLabelText('Code'), '000000');
  await userEvent.paste(screen.getByLabelText('New password'), 'new-password');
  await pressButton('Save and sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong or has expired');

  await pressButton(/Send a new code/);
  await waitFor(() => expect(screen.getByLabelText('Code')).toHaveDisplayValue(''));
  expect(requestReset.mock.calls[0][0].body).toEqual({ email });

  await userEvent.paste(screen.getByLabelText('Code'), ' 123 456 ');
  await pressButton('Save and sign in');
  await waitFor(() => expect(getCurrentUser()).toEqual(user));
  expect(confirmReset.mock.lastCall[0].body).toEqual({
    email,
    code: '123456',
    password: 'new-password',
  });
});

it('ChangePassword shows a wrong current password inline, then saves', async () => {
  const changePassword = mockEndpoint('changePassword').mockRejectedValueOnce(
    new ApiError('validation_failed', 'body is invalid', { currentPassword: 'Wrong password' }),
  );
  const { getCurrentRoute } = await renderScreen(ChangePasswordScreen, {
    routeNames: ['Settings'],
  });
  await userEvent.paste(screen.getByLabelText('Current password'), 'wrong-password');
  await userEvent.paste(screen.getByLabelText('New password'), 'new-password');
  await pressButton('Save password');
  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong password');

  await userEvent.paste(screen.getByLabelText('Current password'), 'old-password');
  await pressButton('Save password');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Settings'));
  expect(changePassword.mock.lastCall[0].body).toEqual({
    currentPassword: 'old-password',
    newPassword: 'new-password',
  });
});
