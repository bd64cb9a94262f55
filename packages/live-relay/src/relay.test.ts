import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createRelayClient } from './control/relay-client';
import type { PeerRole } from './media';
import { createTestPeer, startTestRelay, type TestPeer, type TestRelay } from './testing';
import { createTestOffer } from './testing/test-offer';

const SECRET = 'relay-test-secret';
const POLL_OPTIONS = { timeout: 60_000 };

let relay: TestRelay;
beforeAll(async () => void (relay = await startTestRelay(SECRET)), 60_000);
afterAll(() => relay.stop());

async function connectPeer(roomId: string, role: PeerRole) {
  const peer = createTestPeer(role);
  onTestFinished(peer.close);
  const { answer } = await relay.client.connectPeer({
    roomId,
    ownerId: role,
    role,
    offer: peer.offer,
  });
  await peer.acceptAnswer(answer);
  return peer;
}

function postOffer(roomId: string, ownerId: string, role: PeerRole, { client } = relay) {
  return client.connectPeer({ roomId, ownerId, role, offer: createTestOffer(role) });
}

async function expectMediaFlow(publisher: TestPeer, viewer: TestPeer) {
  for (const kind of ['audio', 'video'] as const) {
    const previousByteCount = viewer.byteCounts[kind];
    await expect
      .poll(() => {
        publisher.sendMedia(kind);
        return viewer.byteCounts[kind];
      }, POLL_OPTIONS)
      .toBeGreaterThan(previousByteCount);
  }
}

async function findRoom(id: string) {
  return (await relay.client.listRooms()).find(({ roomId }) => roomId === id);
}

describe('the relay process', { timeout: 120_000 }, () => {
  it('forwards media within a room only', async () => {
    const otherViewer = await connectPeer('other', 'viewer');
    await expectMediaFlow(await connectPeer('a', 'publisher'), await connectPeer('a', 'viewer'));
    expect(otherViewer.byteCounts).toEqual({ audio: 0, video: 0 });
    expect(await findRoom('a')).toMatchObject({
      hasVideoFrame: true,
      silenceMs: expect.any(Number),
    });
    expect(await findRoom('other')).toMatchObject({ hasVideoFrame: false, silenceMs: null });
  });

  it('refuses a command without the secret', async () => {
    const response = await fetch(`${relay.url}/list-rooms`, { method: 'POST', body: '{}' });
    expect(response.status).toBe(401);
    await expect(createRelayClient(relay.url, 'other').listRooms()).rejects.toThrow('bearer token');
  });

  it('keeps a room flowing while another receives malformed offers and packets', async () => {
    const [publisher, viewer] = [
      await connectPeer('b', 'publisher'),
      await connectPeer('b', 'viewer'),
    ];
    const processId = relay.getProcessId();
    const faultyPeer = await connectPeer('faulty', 'publisher');
    const socket = createSocket('udp4').bind(0, '127.0.0.1');
    onTestFinished(() => void socket.close());
    await once(socket, 'listening');

    for (const bytes of fc.sample(fc.uint8Array({ minLength: 12, size: 'medium' }), {
      seed: 8,
      numRuns: 300,
    })) {
      socket.send(bytes, relay.udpPort, '127.0.0.1');
      faultyPeer.sendPacket(Buffer.from([0x80, ...bytes]));
    }
    await expect(
      relay.client.connectPeer({
        roomId: 'b',
        ownerId: 'publisher',
        role: 'publisher',
        offer: 'v=0',
      }),
    ).rejects.toMatchObject({ code: 'invalid_offer' });

    await expectMediaFlow(publisher, viewer);
    expect(relay.getProcessId()).toBe(processId);
  });

  it('replaces the publisher, and disconnects only the peers that match a filter', async () => {
    await postOffer('c', 'first', 'publisher');
    const { peerId } = await postOffer('c', 'second', 'publisher');
    await postOffer('c', 'viewer', 'viewer');
    await relay.client.disconnectPeers({ roomId: 'c', ownerId: 'viewer', peerId });
    expect((await findRoom('c'))?.ownerIds).toEqual(['second', 'viewer']);
    await relay.client.disconnectPeers({ roomId: 'c', ownerId: 'viewer' });
    expect((await findRoom('c'))?.ownerIds).toEqual(['second']);
  });

  it('restarts on the same ports after a crash', async () => {
    process.kill(relay.getProcessId()!, 'SIGKILL');
    await expect.poll(() => relay.client.listRooms(), POLL_OPTIONS).toEqual([]);
    expect(relay.failures[0]).toEqual(new Error('relay exited with SIGKILL'));
    await expectMediaFlow(await connectPeer('d', 'publisher'), await connectPeer('d', 'viewer'));
  });

  it('advertises publicIp, and limits the viewers of an owner and of the relay', async () => {
    const publicRelay = await startTestRelay(SECRET, { publicIp: '127.0.0.9', maxViewerCount: 4 });
    onTestFinished(publicRelay.stop);
    const { answer } = await postOffer('e', 'host', 'publisher', publicRelay);
    expect(new Set(answer.match(/\S+ \d+(?= typ host)/g))).toEqual(
      new Set([`127.0.0.9 ${publicRelay.udpPort}`]),
    );

    // Five connections of one owner count as three.
    for (let index = 0; index < 6; index++) {
      await postOffer('e', `viewer-${Math.max(4, index)}`, 'viewer', publicRelay);
    }
    await expect(postOffer('f', 'late', 'viewer', publicRelay)).rejects.toMatchObject({
      code: 'at_capacity',
    });
  });
});
