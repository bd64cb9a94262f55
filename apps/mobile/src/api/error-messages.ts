import { HANDLE_TAKEN_MESSAGE, CHAT_INTERVAL_MS } from '@riffcue/contracts';

import { ApiError, type ApiErrorCode } from './api-error';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

const MESSAGE_BY_ERROR_CODE: Record<ApiErrorCode, string> = {
  network_error: 'No network. Check your connection and try again.',
  timeout: 'That took too long. Try again.',
  malformed_request: GENERIC_MESSAGE,
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'Wrong password or e-mail',
  invalid_google_token: 'Google couldn’t confirm your account. Try again.',
  forbidden: 'You can’t do that from this account.',
  profile_required: 'Set up your profile first.',
  account_suspended: 'This account is suspended.',
  not_found: 'This is no longer available.',
  email_in_use: 'E-mail already in use',
  handle_taken: HANDLE_TAKEN_MESSAGE,
  invalid_state: 'That can’t be done right now.',
  too_many_uploads: 'You have too many unfinished uploads. Finish or discard one first.',
  payload_too_large: 'That’s too large to send.',
  validation_failed: 'Check what you entered and try again.',
  invalid_reset_code: 'That code is wrong or has expired',
  rate_limited: 'Too many tries. Wait a moment and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  service_unavailable: 'Riffcue is busy right now. Try again in a moment.',
  live_ended: 'Stream ended',
  live_at_capacity: 'This jam is full. We’ll let you in as soon as there’s room.',
  removed_from_live: 'The host removed you from this jam.',
  chat_too_fast: `Slow down: one message every ${CHAT_INTERVAL_MS / 1000} seconds`,
};

function formatDelay(minuteCount: number): string {
  return minuteCount > 60 ? `${Math.ceil(minuteCount / 60)} hours` : `${minuteCount} minutes`;
}

/** Returns the text that the user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return GENERIC_MESSAGE;
  const retryAfterMinutes = Math.ceil((error.retryAfterSeconds ?? 0) / 60);
  if (error.code === 'rate_limited' && retryAfterMinutes > 1) {
    return `Too many tries. Try again in ${formatDelay(retryAfterMinutes)}.`;
  }
  const [fieldMessage] = error.code === 'validation_failed' ? Object.values(error.fields) : [];
  return fieldMessage ?? MESSAGE_BY_ERROR_CODE[error.code];
}
