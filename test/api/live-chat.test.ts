import { CHAT_INTERVAL_MS } from '@riffcue/contracts';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { listIds } from '../support/collect-pages';
import {
  connectTestPeer,
  joinTestSession,
  sendSocketEvent,
  startTestBroadcast,
} from '../support/test-live';
import { useLiveTestServer } from '../support/test-live-server';
import { connectTestSocket, waitForSocketEvent } from '../support/test-socket';
import { createTestUser, createTestUsers } from '../support/test-users';

const server = useLiveTestServer();

async function startSessionWithViewers() {
  const host = await createTestUser(server);
  const { socket: hostSocket, sessionId } = await startTestBroadcast(server, host);
  async function addViewer() {
    const user = await createTestUser(server);
    const { socket } = await joinTestSession(server, user, sessionId);
    const sendChat = (text: unknown) => sendSocketEvent(socket, 'chat:send', { sessionId, text });
    return { ...user, socket, sendChat };
  }
  return { host, hostSocket, sessionId, first: await addViewer(), second: await addViewer() };
}

function insertBlock(blockerId: string, blockedId: string) {
  return server.queryRows('INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)', [
    blockerId,
    blockedId,
  ]);
}

describe('chat:send', () => {
  it('delivers text unchanged to the session, and to later viewers as history', async () => {
    const { hostSocket, sessionId, first, second } = await startSessionWithViewers();
    const text = `<b>Am7</b>'; -- 🎸`;
    const received = waitForSocketEvent(hostSocket, 'chat:message');
    const { message } = await first.sendChat(` ${text}\n`);

    expect(message).toMatchObject({ sessionId, text, user: { handle: first.handle } });
    expect(await received).toEqual(message);
    expect((await joinTestSession(server, second, sessionId)).snapshot.messages).toEqual([message]);
  });

  it('accepts 200 code points, and spends no interval on a refused message', async () => {
    const { first } = await startSessionWithViewers();
    await expect(first.sendChat('🎸'.repeat(201))).rejects.toMatchObject({
      fields: { text: 'Max 200 characters' },
    });
    for (const text of [' ', 'a\0', '\ud800', 5, null]) {
      await expect(first.sendChat(text)).rejects.toMatchObject({ code: 'validation_failed' });
    }
    await first.sendChat('🎸'.repeat(200));
    server.clock.advanceBy(CHAT_INTERVAL_MS);
    await expect(first.sendChat('Again')).resolves.toMatchObject({ message: { text: 'Again' } });
  });

  it('requires the socket to have joined', async () => {
    const { sessionId, first } = await startSessionWithViewers();
    const socket = await connectTestSocket(server, first);
    await expect(
      sendSocketEvent(socket, 'chat:send', { sessionId, text: 'Hi' }),
    ).rejects.toMatchObject({
      code: 'invalid_state',
    });
  });

  it('hides the messages of blocked users from each other, live and in the history', async () => {
    const { hostSocket, sessionId, first, second } = await startSessionWithViewers();
    await insertBlock(first.id, second.id);
    const received = [first, second].map(({ id, socket }) =>
      waitForSocketEvent(socket, 'chat:message', ({ userId }) => userId !== id),
    );
    await first.sendChat('From first');
    await second.sendChat('From second');
    await sendSocketEvent(hostSocket, 'chat:send', { sessionId, text: 'From host' });

    expect(await Promise.all(received)).toMatchObject([
      { text: 'From host' },
      { text: 'From host' },
    ]);
    const { snapshot } = await joinTestSession(server, second, sessionId);
    expect(snapshot.messages.map(({ text }) => text)).toEqual(['From second', 'From host']);
  });
});

describe('the audience', () => {
  it('counts users, not sockets, and never the host', async () => {
    const { host, hostSocket, sessionId, first, second } = await startSessionWithViewers();
    await joinTestSession(server, first, sessionId);
    const readViewerCount = async () =>
      (await sendSocketEvent(hostSocket, 'live:join', { sessionId })).session.viewerCount;
    await expect.poll(readViewerCount, { timeout: 30_000 }).toBe(2);

    const counted = waitForSocketEvent(
      hostSocket,
      'viewers',
      ({ viewerCount }) => viewerCount !== 2,
    );
    first.socket.close();
    await sendSocketEvent(second.socket, 'live:leave', { sessionId });

    expect(await counted).toEqual({ sessionId, viewerCount: 1 });
    const { items } = await host.api.listLiveViewers({ params: { id: sessionId }, query: {} });
    expect(items.map(({ id }) => id)).toEqual([first.id]);
  });

  it('counts and lists a viewer who has media but no socket, until they leave or are removed', async () => {
    const [host, viewer] = await createTestUsers(server, 2);
    const { socket, sessionId } = await startTestBroadcast(server, host);
    const params = { id: sessionId, userId: viewer.id };
    async function expectViewersAfter(runAction, expectedIds: string[]) {
      const [event, result] = await Promise.all([
        waitForSocketEvent(socket, 'viewers'),
        runAction(),
      ]);
      expect(event.viewerCount).toBe(expectedIds.length);
      expect(listIds((await host.api.listLiveViewers({ params, query: {} })).items)).toEqual(
        expectedIds,
      );
      return result;
    }
    const connectViewer = () => connectTestPeer(server, viewer, sessionId, 'viewer');

    const firstPeer = await expectViewersAfter(connectViewer, [viewer.id]);
    await expectViewersAfter(firstPeer.release, []);
    const secondPeer = await expectViewersAfter(connectViewer, [viewer.id]);
    await expectViewersAfter(() => host.api.removeLiveViewer({ params }), []);

    await server.waitForPeerOwners(sessionId, [host.id]);
    secondPeer.close();
    await expect(connectViewer()).rejects.toMatchObject({ code: 'removed_from_live' });
  });

  it('keeps a socket that joins again while its leave is still being written', async () => {
    const { host, sessionId, first } = await startSessionWithViewers();
    const { write } = server.context.database;
    const runQuery = write.query.bind(write);
    let resumeDeletion;
    const resumption = new Promise((resolve) => (resumeDeletion = resolve));
    const querySpy = vi.spyOn(write, 'query').mockImplementation(async (statement, values) => {
      if (String(statement).startsWith('DELETE FROM live_presences')) await resumption;
      return runQuery(statement, values);
    });
    onTestFinished(() => querySpy.mockRestore());
    const listViewerIds = async () =>
      listIds((await host.api.listLiveViewers({ params: { id: sessionId }, query: {} })).items);

    const acknowledgements = Promise.all([
      sendSocketEvent(first.socket, 'live:leave', { sessionId }),
      sendSocketEvent(first.socket, 'live:join', { sessionId }),
    ]);
    await listViewerIds().finally(resumeDeletion);
    await acknowledgements;

    expect(await listViewerIds()).toContain(first.id);
  });

  it('relays hearts to the others, in bounded batches', async () => {
    const { sessionId, first, second } = await startSessionWithViewers();
    const received = waitForSocketEvent(second.socket, 'hearts');
    await expect(
      sendSocketEvent(first.socket, 'hearts:send', { sessionId, count: 21 }),
    ).rejects.toMatchObject({
      code: 'validation_failed',
    });
    await sendSocketEvent(first.socket, 'hearts:send', { sessionId, count: 3 });
    expect(await received).toEqual({ sessionId, count: 3 });
  });

  it('keeps a removed viewer out of the media, the chat and the history', async () => {
    const { host, sessionId, first, second } = await startSessionWithViewers();
    const peer = await connectTestPeer(server, first, sessionId, 'viewer');
    await first.sendChat('Spam');
    const removed = waitForSocketEvent(first.socket, 'viewer:removed');

    await host.api.removeLiveViewer({ params: { id: sessionId, userId: first.id } });

    expect(await removed).toEqual({ sessionId, userId: first.id });
    await server.waitForPeerOwners(sessionId, [host.id]);
    peer.close();
    const refusal = { code: 'removed_from_live' };
    await expect(first.sendChat('More')).rejects.toMatchObject(refusal);
    await expect(joinTestSession(server, first, sessionId)).rejects.toMatchObject(refusal);
    await expect(connectTestPeer(server, first, sessionId, 'viewer')).rejects.toMatchObject(
      refusal,
    );
    expect((await joinTestSession(server, second, sessionId)).snapshot.messages).toEqual([]);
  });

  it('ends the stream for a viewer whom the host blocks', async () => {
    const { host, sessionId, first } = await startSessionWithViewers();
    const peer = await connectTestPeer(server, first, sessionId, 'viewer');
    const ended = waitForSocketEvent(first.socket, 'live:end');

    await insertBlock(host.id, first.id);

    expect(await ended).toEqual({ sessionId });
    await server.waitForPeerOwners(sessionId, [host.id]);
    peer.close();
    const { items } = await first.api.listLiveSessions({ query: {} });
    expect(items.map(({ id }) => id)).not.toContain(sessionId);
  });
});
