import { randomUUID } from 'node:crypto';

import type { Notification } from '@riffcue/contracts';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  NotificationBanner,
  NotificationSettingsScreen,
  NotificationsScreen,
} from '@/features/notifications';

import { buildPage, buildUser } from './support/builders';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

const targetId = randomUUID();
const liveActor = buildUser({ liveSessionId: targetId });

function buildNotification(overrides: Partial<Notification>): Notification {
  return {
    id: randomUUID(),
    type: 'live',
    actorId: liveActor.id,
    actor: liveActor,
    targetId,
    post: null,
    text: null,
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

it.each([
  { type: 'follow', name: 'UserProfile', params: { userId: liveActor.id } },
  { type: 'like', name: 'Player', params: { postId: targetId, opensComments: false } },
  { type: 'comment', name: 'Player', params: { postId: targetId, opensComments: true } },
  { type: 'live', name: 'LiveViewer', params: { sessionId: targetId } },
] as const)('the banner of a pushed $type opens $name', async ({ type, name, params }) => {
  const { services, getCurrentRoute } = await renderScreen(NotificationBanner, {
    routeNames: [name],
  });
  await act(async () => services.pushGateway.emitNotification(buildNotification({ type })));
  await pressButton(/low_end/);
  expect(getCurrentRoute()).toMatchObject({ name, params });
});

it('the list offers Join only while a session runs, and marks its items as read', async () => {
  const items = [
    buildNotification({ text: 'Late jam' }),
    buildNotification({ text: 'Early jam', targetId: randomUUID(), read: true }),
  ];
  mockEndpoint('listNotifications', () => buildPage(items));
  const markRead = mockEndpoint('markNotificationsRead', () => ({ unreadCount: 0 }));
  await renderScreen(NotificationsScreen);

  expect(await screen.findByText('low_end is live: Late jam\u200e now')).toBeOnTheScreen();
  expect(screen.getByText('low_end was live: Early jam\u200e now')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Join' })).toHaveLength(1);
  await waitFor(() =>
    expect(markRead.mock.calls).toMatchObject([[{ body: { throughId: items[0].id } }]]),
  );
});

it('a toggle that cannot be saved returns to its stored state', async () => {
  mockEndpoint('getNotificationSettings', () => ({
    settings: { follow: true, like: true, comment: true, live: true },
  }));
  await renderScreen(NotificationSettingsScreen);
  const likesSwitch = await screen.findByRole('switch', { name: 'Likes' });
  setApiReachable(false);
  await userEvent.press(likesSwitch);

  expect(await screen.findByText(/^No network/)).toBeOnTheScreen();
  await waitFor(() => expect(likesSwitch).toBeChecked());
});
