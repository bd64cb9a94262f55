import { CHAT_INTERVAL_MS } from '@riffcue/contracts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { LiveNowRow, LiveViewerScreen } from '@/features/live';

import { buildPage, buildUser } from './support/builders';
import { mockEndpoint } from './support/fake-api';
import { createFakeRtcPlatform, mockSignalling } from './support/fake-rtc-platform';
import { buildLiveSession, startFakeSocketServer } from './support/fake-socket-server';
import { renderScreen } from './support/render-screen';
import { pressButton } from './support/user-actions';

const advanceTimeBy = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderViewer({
  server = startFakeSocketServer(),
  sessionId = server.session.id,
  signalling = mockSignalling(),
} = {}) {
  const rtcPlatform = createFakeRtcPlatform();
  mockEndpoint('getUser', () => ({ user: server.session.host }));
  await renderScreen(LiveViewerScreen, {
    params: { sessionId },
    user: server.user,
    services: { rtcPlatform },
  });
  await advanceTimeBy(500);
  return { server, sessionId, signalling, connections: rtcPlatform.connections };
}

async function sendChatMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Chat message'), text);
  await pressButton('Send message');
}

describe('LiveViewerScreen', () => {
  it('plays in stereo, follows the events of its session, and closes at "Stream ended"', async () => {
    const { server, sessionId, signalling, connections } = await renderViewer();
    const path = `/live-sessions/${sessionId}/whep`;
    expect(signalling).toHaveBeenCalledWith('post', path, expect.stringContaining('111 stereo=1;'));
    expect(screen.getByText('Drop D')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow @keys.mode' })).toBeOnTheScreen();
    expect(screen.queryByText('Joining the jam')).toBeNull();

    await act(async () => {
      server.emit('viewers', { sessionId, viewerCount: 128 });
      server.emit('live:end', { sessionId: buildLiveSession().id });
    });
    expect(screen.getByLabelText('128 viewers')).toBeOnTheScreen();

    await act(async () => server.emit('live:end', { sessionId }));
    await advanceTimeBy(500);
    expect(screen.getByRole('heading', { name: 'Stream ended' })).toBeOnTheScreen();
    expect(connections).toMatchObject([{ connectionState: 'closed' }]);
    expect(signalling).toHaveBeenLastCalledWith('delete', `${path}/peer`, undefined);
  });

  it('keeps the text of a message that is too fast or too long', async () => {
    const { server } = await renderViewer();
    await sendChatMessage('First');
    expect(screen.getByRole('button', { name: 'riff_cat: First' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Chat message')).toHaveDisplayValue('');

    await sendChatMessage('Second');
    expect(screen.getByRole('alert')).toHaveTextContent('Slow down: one message every 2 seconds');
    expect(screen.getByLabelText('Chat message')).toHaveDisplayValue('Second');

    server.nowMs += CHAT_INTERVAL_MS;
    await sendChatMessage('a'.repeat(201));
    expect(screen.getByRole('alert')).toHaveTextContent('Max 200 characters');
    expect(screen.getByLabelText('Chat message')).toHaveDisplayValue('a'.repeat(201));
  });

  it('shows "Reconnecting" while the socket is down, then loads what it missed', async () => {
    const { server } = await renderViewer();
    await act(async () => server.setConnected(false));
    server.sendChatMessage(buildUser(), 'Missed');
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

    await act(async () => server.setConnected(true));
    expect(screen.getByText('Missed')).toBeOnTheScreen();
    expect(screen.queryByText('Reconnecting')).toBeNull();
  });

  it('reports audio-only and stalled media, and replaces a lost connection', async () => {
    const { connections } = await renderViewer();
    connections[0].flowingKinds = ['audio'];
    await advanceTimeBy(2500);
    expect(screen.getByText('Sound only for now')).toBeOnTheScreen();

    connections[0].flowingKinds = [];
    await advanceTimeBy(2500);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

    connections[0].connectionState = 'disconnected';
    await advanceTimeBy(3500);
    expect(connections).toMatchObject([
      { connectionState: 'closed' },
      { connectionState: 'connected' },
    ]);
    expect(screen.queryByText('Reconnecting')).toBeNull();
  });

  it('waits while the relay is at capacity', async () => {
    const data = { error: { code: 'live_at_capacity', message: '' } };
    const signalling = mockSignalling().mockRejectedValue(
      Object.assign(new AxiosError(), { response: { data } }),
    );
    await renderViewer({ signalling });
    expect(screen.getByText('This jam is full')).toBeOnTheScreen();

    signalling.mockReset();
    await advanceTimeBy(3000);
    expect(screen.queryByText('This jam is full')).toBeNull();
  });

  it('sends taps as one batch of hearts, and draws those of others', async () => {
    const { server, sessionId } = await renderViewer();
    const button = screen.getByRole('button', { name: 'Send a heart' });
    for (let index = 0; index < 3; index++) fireEvent.press(button);
    await act(async () => server.emit('hearts', { sessionId, count: 2 }));
    await advanceTimeBy(500);

    expect(server.onEvent).toHaveBeenLastCalledWith('hearts:send', { sessionId, count: 3 });
    expect(screen.getByTestId('floating-hearts').children).toHaveLength(5);
  });

  it('hides the messages of a removed viewer, and leaves when that is the user', async () => {
    const { server, sessionId, connections } = await renderViewer();
    const other = buildUser();
    await act(async () => void server.sendChatMessage(other, 'Spam'));
    await act(async () => server.emit('viewer:removed', { sessionId, userId: other.id }));
    expect(screen.queryByText('Spam')).toBeNull();

    await act(async () => server.emit('viewer:removed', { sessionId, userId: server.user.id }));
    expect(screen.getByText('The host removed you from this jam.')).toBeOnTheScreen();
    expect(connections).toMatchObject([{ connectionState: 'closed' }]);
  });

  it('shows "Stream ended" for a session that does not exist', async () => {
    const { connections } = await renderViewer({ sessionId: buildLiveSession().id });
    expect(screen.getByRole('heading', { name: 'Stream ended' })).toBeOnTheScreen();
    expect(connections).toEqual([]);
  });

  it('shows a landscape video whole', async () => {
    await renderViewer();
    expect(screen.getByTestId('rtc-video')).toHaveProp('fit', 'cover');
    await act(async () =>
      screen.getByTestId('rtc-video').props.onVideoSizeChange({ width: 16, height: 9 }),
    );
    expect(screen.getByTestId('rtc-video')).toHaveProp('fit', 'contain');
  });
});

it('opens a session from the "Live now" row', async () => {
  const session = buildLiveSession();
  const listSessions = mockEndpoint('listLiveSessions', () => buildPage([session]));
  const { getCurrentRoute } = await renderScreen(() => <LiveNowRow scope="following" />, {
    routeNames: ['LiveViewer'],
  });
  await pressButton('Watch @keys.mode live: Late-night jam');

  expect(listSessions.mock.lastCall[0].query).toEqual({ scope: 'following' });
  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'LiveViewer',
      params: { sessionId: session.id },
    }),
  );
});
