import { describe, expect, it, onTestFinished } from 'vitest';

import { startSecondServer } from '../support/start-test-server';
import {
  connectTestPeer,
  createTestSession,
  getSignallingPath,
  LIVE_ENVIRONMENT,
  postOffer,
  publishTestMedia,
  startTestBroadcast,
} from '../support/test-live';
import { useLiveTestServer } from '../support/test-live-server';
import { createTestUser, createTestUsers } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const server = useLiveTestServer();

async function expectPlayback(target: { url: string }, sessionId: string) {
  const peer = await connectTestPeer(target, await createTestUser(target), sessionId, 'viewer');
  const { byteCounts } = peer;
  await waitUntil('audio and video arrive', () => byteCounts.audio > 0 && byteCounts.video > 0);
  await peer.release();
}

describe('WHIP and WHEP', () => {
  it('lets only the host publish, or delete the publishing resource', async () => {
    const [host, nonOwner] = await createTestUsers(server, 2);
    const { sessionId, publisher } = await startTestBroadcast(server, host);

    await expect(connectTestPeer(server, nonOwner, sessionId, 'publisher')).rejects.toMatchObject({
      code: 'forbidden',
    });
    const headers = { authorization: `Bearer ${nonOwner.token}` };
    await fetch(publisher.resourceUrl, { method: 'DELETE', headers });
    await expectPlayback(server, sessionId);

    await publisher.release();
    await server.waitForPeerOwners(sessionId, []);
  });

  it('refuses malformed offers and leaves the stream running', async () => {
    const host = await createTestUser(server);
    const { sessionId, publisher } = await startTestBroadcast(server, host);
    const offers = ['', '{"sdp":1}', '\0\ud800', publisher.offer.slice(0, 200), 'a'.repeat(70_000)];

    const statuses = [];
    for (const offer of offers) {
      statuses.push(
        (await postOffer(server, host, getSignallingPath(sessionId, 'publisher'), offer)).status,
      );
    }

    expect(statuses).toEqual([400, 400, 400, 400, 413]);
    await expectPlayback(server, sessionId);
  });

  it('keeps the session through a relay crash, and carries media after the restart', async () => {
    const host = await createTestUser(server);
    const { sessionId, publisher } = await startTestBroadcast(server, host);

    process.kill(server.relay.getProcessId()!, 'SIGKILL');
    publisher.close();
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    await waitUntil('the relay answers', () => server.relay.client.listRooms().catch(() => null));

    await publishTestMedia(server, host, sessionId);
    await expectPlayback(server, sessionId);
  });
});

describe('the relay role', () => {
  it('supervises a relay of its own', async () => {
    const ownServer = await startSecondServer(server, { environment: LIVE_ENVIRONMENT });
    onTestFinished(ownServer.stop);
    const { sessionId } = await startTestBroadcast(ownServer, await createTestUser(ownServer));
    await expectPlayback(ownServer, sessionId);
  });

  it('names LIVE_UDP_PORT when the port is in use', async () => {
    const environment = {
      ...LIVE_ENVIRONMENT,
      LIVE_UDP_PORT: String(server.relay.udpPort),
    };
    await expect(startSecondServer(server, { environment })).rejects.toThrow(
      /EADDRINUSE.*\nSet LIVE_UDP_PORT/,
    );
  });

  it('is required, or RELAY_URL, to start a session', async () => {
    const plainServer = await startSecondServer(server, { environment: { LOG_LEVEL: 'silent' } });
    onTestFinished(plainServer.stop);
    await expect(
      createTestSession(plainServer, await createTestUser(server)),
    ).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });
});
