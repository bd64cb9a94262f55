import { pathToFileURL } from 'node:url';

import { execaNode } from 'execa';
import { expect, it, onTestFinished } from 'vitest';

import { getEntryPoint } from '../../apps/server/src/infra/entry-points';
import { findFreePort } from '../support/free-port';
import { joinTestSession, sendSocketEvent, startTestBroadcast } from '../support/test-live';
import { useLiveTestServer } from '../support/test-live-server';
import { waitForSocketEvent } from '../support/test-socket';
import { createTestUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = useLiveTestServer();

async function startSecondApiProcess() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { path, execArgv } = getEntryPoint('main');
  const child = execaNode(path, {
    nodeOptions: execArgv,
    stderr: 'inherit',
    reject: false,
    killSignal: 'SIGKILL',
    env: {
      ...server.sharedEnvironment,
      SERVER_ROLES: 'api',
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      STORAGE_URL: pathToFileURL(server.storageDirectory).href,
    },
  });
  onTestFinished(() => void child.kill());
  await waitUntil('the process listens', () => fetch(`${url}/health`).catch(() => null));
  return { url, kill: () => child.kill() };
}

it('shares chat, its limit and the viewer count between two API processes, and outlives one', async () => {
  const second = await startSecondApiProcess();
  const [host, remainingViewer, lostViewer] = await Promise.all(
    [1, 2, 3].map(() => createTestUser(server)),
  );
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

  const results = await Promise.all(
    [socket, secondSocket, socket].map((sender) =>
      sender.emitWithAck('chat:send', { sessionId, text: 'Hi' }),
    ),
  );
  expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual([
    'chat_too_fast',
    'chat_too_fast',
  ]);

  const countedRemaining = waitForViewerCount(1);
  second.kill();
  await countedRemaining;
  const { summary } = await host.api.getLiveSummary({ params: { id: sessionId } });
  expect(summary).toMatchObject({ endReason: null, peakViewerCount: 2 });
});
