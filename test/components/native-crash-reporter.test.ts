import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import { createSentryCrashReporter } from '@/services/native/crash-reporter';

// Sentry.flush and Sentry.close wait on timers.
jest.useRealTimers();

const mockEvents = [];

jest.mock('expo-constants', () => jest.requireActual('./support/fake-expo-constants'));
// The real SDK, with a transport that collects events instead of sending them.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    flush: async () => true,
    async send([, items]) {
      mockEvents.push(...items.filter(([{ type }]) => type === 'event').map(([, event]) => event));
      return {};
    },
  });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport, enableNative: false }) };
});

afterAll(() => Sentry.close());

it('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined).reportError(new Error('Render failed'), null);
  expect(Sentry.getClient()).toBeUndefined();
});

it('reports the release and the user id, and no token, signed URL or e-mail address', async () => {
  const token = 'aB3_'.repeat(10) + 'xyz';
  const url = 'https://api.invalid/media/video.mp4?expires=1&signature=c2lnbmF0dXJl';
  const reporter = createSentryCrashReporter('https://key@sentry.invalid/1');
  reporter.setUserId('user-1');
  Sentry.addBreadcrumb({ type: 'http', data: { url } });
  reporter.reportError(new Error(`${url} failed for cat@example.com (${token})`), 'in PostCard');
  await Sentry.flush();
  reporter.setUserId(null);
  reporter.reportError({ token, email: 'cat@example.com' }, null);
  await Sentry.flush();

  const [signedInEvent, signedOutEvent] = mockEvents;
  expect(signedInEvent).toMatchObject({
    release: `app.riffcue@${Constants.expoConfig.version}`,
    user: { id: 'user-1' },
    contexts: { react: { componentStack: 'in PostCard' } },
  });
  expect(signedInEvent.exception.values[0].value).toBe(
    'https://api.invalid/media/video.mp4[redacted] failed for [redacted] ([redacted])',
  );
  expect(signedOutEvent.user?.id).toBeUndefined();
  for (const secret of [token, 'c2lnbmF0dXJl', 'cat@example.com']) {
    expect(JSON.stringify(mockEvents)).not.toContain(secret);
  }
});
