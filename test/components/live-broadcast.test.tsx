import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setIsOnline } from '@/api';
import { GoLiveScreen } from '@/features/live';

import { buildPage, buildUser } from './support/builders';
import { mockEndpoint, setApiReachable } from './support/fake-api';
import { createFakeMediaServices } from './support/fake-media-services';
import { createFakeRtcPlatform, mockSignalling } from './support/fake-rtc-platform';
import { startFakeSocketServer } from './support/fake-socket-server';
import { renderScreen } from './support/render-screen';
import { pressButton, pressControl } from './support/user-actions';

const SUMMARY = {
  durationMs: 754_000,
  totalViewerCount: 12,
  peakViewerCount: 9,
  heartCount: 1200,
  messageCount: 30,
  newFollowerCount: 2,
};

async function renderSetup({ rtcPlatform = createFakeRtcPlatform(), ...services } = {}) {
  const server = startFakeSocketServer();
  const signalling = mockSignalling();
  await renderScreen(GoLiveScreen, { user: server.user, services: { rtcPlatform, ...services } });
  return { server, signalling, ...rtcPlatform };
}

async function renderBroadcast() {
  const setup = await renderSetup();
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Late-night jam');
  await pressButton('Go live');
  await screen.findByText('Going live');
  const sessionId = setup.server.session.id;
  await act(async () =>
    setup.server.emit('live:start', { sessionId, startedAt: new Date().toISOString() }),
  );
  return { ...setup, sessionId };
}

describe('Live setup', () => {
  it('requires a title, then publishes unprocessed stereo audio', async () => {
    const { server, signalling, streams, connections } = await renderSetup();
    await pressButton('Go live');
    expect(await screen.findByRole('alert')).toHaveTextContent('Give your jam a title');

    fireEvent.changeText(screen.getByLabelText('Title'), ' Rudiments ');
    await pressControl('radio', 'Drums');
    await pressButton('Go live');

    await screen.findByText('Going live');
    expect(server.onEvent).toHaveBeenCalledWith('live:start', {
      title: 'Rudiments',
      instrument: 'drums',
      tuning: '',
    });
    expect(signalling.mock.lastCall[1]).toBe(`/live-sessions/${server.session.id}/whip`);
    expect(connections[0].senders.map(({ track }) => track)).toEqual(
      streams.map(({ track }) => track),
    );
    expect(streams[0].constraints.audio).toMatchObject({
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
      highpassFilter: false,
      channelCount: 2,
    });
  });

  it('blocks going live while offline', async () => {
    await renderSetup();
    setApiReachable(false);
    await act(async () => setIsOnline(false));
    expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. Connect to go live.');
    expect(screen.getByRole('button', { name: 'Go live' })).toBeDisabled();
  });

  it('opens no device without permission', async () => {
    const { capturePermissions } = createFakeMediaServices();
    capturePermissions.requestAccess.mockResolvedValue(false);
    const { streams } = await renderSetup({ capturePermissions });
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(streams).toEqual([]);
  });

  it('offers a retry when a device is busy', async () => {
    const rtcPlatform = createFakeRtcPlatform();
    rtcPlatform.getUserMedia.mockRejectedValueOnce(new Error('NotReadableError'));
    await renderSetup({ rtcPlatform });
    expect(await screen.findByRole('button', { name: 'Go live' })).toBeDisabled();
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Go live' })).toBeEnabled();
  });
});

describe('Broadcast', () => {
  it('meters, mutes and flips, and keeps both settings through a reconnection', async () => {
    const { streams, connections } = await renderBroadcast();
    expect(screen.getByRole('timer')).toHaveTextContent(/^0:\d\d$/);
    connections[0].audioLevel = 1;
    expect(await screen.findByText('Too loud')).toBeOnTheScreen();

    await pressButton('Mute');
    await pressButton('Flip camera');
    const [microphone, frontCamera, backCamera] = streams;
    expect(frontCamera.track.stop).toHaveBeenCalled();
    expect(backCamera.constraints.video.facingMode).toBe('environment');

    connections[0].connectionState = 'failed';
    await waitFor(() => expect(connections[1]?.connectionState).toBe('connected'));
    expect(connections[1].senders.map(({ track }) => track)).toEqual([
      microphone.track,
      backCamera.track,
    ]);
    expect(microphone.track.enabled).toBe(false);
  });

  it('removes a viewer after confirmation', async () => {
    const viewer = buildUser();
    const removeViewer = mockEndpoint('removeLiveViewer');
    mockEndpoint('listLiveViewers', () => buildPage(removeViewer.mock.lastCall ? [] : [viewer]));
    const { server, sessionId } = await renderBroadcast();
    await act(async () => server.emit('viewers', { sessionId, viewerCount: 1 }));

    await pressButton('1 viewer');
    await pressButton('Remove @low_end');
    await pressButton('Remove viewer');

    expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
    expect(removeViewer.mock.lastCall[0].params).toEqual({ id: sessionId, userId: viewer.id });
  });

  it('ends after confirmation, and frees the devices even while disconnected', async () => {
    mockEndpoint('getLiveSummary', () => ({ summary: { ...SUMMARY, endReason: 'host' } }));
    const { server, streams, connections } = await renderBroadcast();
    await pressButton('End');
    await pressButton('Keep playing');
    expect(connections[0].connectionState).toBe('connected');

    await act(async () => server.setConnected(false));
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    await pressButton('End');
    await pressButton('End stream');

    expect(await screen.findByLabelText('Time live: 12:34')).toBeOnTheScreen();
    expect(connections[0].connectionState).toBe('closed');
    for (const { track } of streams) expect(track.stop).toHaveBeenCalled();
    await act(async () => server.setConnected(true));
    expect(server.session.state).toBe('ended');
  });

  it('says why the server ended the session', async () => {
    mockEndpoint('getLiveSummary', () => ({ summary: { ...SUMMARY, endReason: 'time_limit' } }));
    const { server, sessionId } = await renderBroadcast();
    await act(async () => server.emit('live:end', { sessionId }));
    expect(await screen.findByText(/You reached the 4-hour limit/)).toBeOnTheScreen();
  });
});
