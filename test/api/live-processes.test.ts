import { expect, it, onTestFinished } from 'vitest';

import { startServerProcess } from '../support/server-process';
import { joinTestSession, sendSocketEvent, startTestBroadcast } from '../support/test-live';
import { useLiveTestServer } from '../support/test-live-server';
import { waitForSocketEvent } from '../support/test-socket';
import { createTestUsers } from '../support/test-users';

const server = useLiveTestServer();

it('shares chat, its limit and the viewer count between two API processes, and outlives one', async () => {
  const second = await startServerProcess(server.context.config, {
    SERVER_ROLES: 'api',
    DATABASE_POOL_SIZE: '4',
  });
  onTestFinished(async () => void (await second.stop('SIGKILL')));
  const [host, remainingViewer, lostViewer] = await createTestUsers(server, 3);
  const { socket: hostSocket, sessionId } = await startTestBroadcast(second, host);
  const { socket } = await joinTestSession(server, remainingViewer, sessionId);
  const waitForViewerCount = (count: number) =>
    waitForSocketEvent(socket, 'viewers', ({ viewerCount }) => viewerCount === count);

  const countedBoth = waitForViewerCount(2);
  const { socket: secondSocket } = await joinTestSession(second, remainingViewer, sessionId);
  await joinTestSession(second, lostViewer, sessionId);
  await countedBoth;

  const received = waitForSocketEvent(socket, 'chat:message');
  await sendSocketEvent(hostSocket, 'chat:send', { sessionId, text: 'Welcome' });
  expect(await received).toMatchObject({ text: 'Welcome' });

  // Dates the next message ahead, so that its interval cannot end on a slow machine.
  server.clock.advanceBy(30_000);
  const message = { sessionId, text: 'Hi' };
  await sendSocketEvent(socket, 'chat:send', message);
  await expect(sendSocketEvent(secondSocket, 'chat:send', message)).rejects.toMatchObject({
    code: 'chat_too_fast',
  });

  const countedRemaining = waitForViewerCount(1);
  await second.stop('SIGKILL');
  await countedRemaining;
  const { summary } = await host.api.getLiveSummary({ params: { id: sessionId } });
  expect(summary).toMatchObject({ endReason: null, peakViewerCount: 2 });
});
