import { describe, expect, it } from 'vitest';

import {
  connectTestPeer,
  createTestSession,
  joinTestSession,
  publishTestMedia,
  sendSocketEvent,
  SESSION_INPUT,
  startTestBroadcast,
} from '../support/test-live';
import { useLiveTestServer } from '../support/test-live-server';
import { connectTestSocket, waitForSocketEvent } from '../support/test-socket';
import { createTestUser, createTestUsers, signInAgain } from '../support/test-users';

const server = useLiveTestServer();

async function createHostAndFollower() {
  const [host, follower] = await createTestUsers(server, 2);
  await follower.api.followUser({ params: { id: host.id } });
  return { host, follower };
}

describe('live:start', () => {
  it('goes live on the first video frame and notifies followers once', async () => {
    const { host, follower } = await createHostAndFollower();
    const followerSocket = await connectTestSocket(server, follower);
    const notified = waitForSocketEvent(followerSocket, 'notification');
    const { socket, sessionId } = await createTestSession(server, host);
    const publisher = await connectTestPeer(server, host, sessionId, 'publisher');
    publisher.sendMedia('audio');
    // Another session going live proves that the monitor has run since the audio was sent.
    await startTestBroadcast(server, await createTestUser(server));
    await expect(joinTestSession(server, follower, sessionId)).rejects.toMatchObject({
      code: 'not_found',
    });

    const started = waitForSocketEvent(socket, 'live:start');
    publisher.sendMedia('video');
    expect(await started).toMatchObject({ sessionId });
    expect(await notified).toMatchObject({
      type: 'live',
      targetId: sessionId,
      text: 'Late-night jam',
    });
    const { user } = await follower.api.getUser({ params: { id: host.id } });
    expect(user.liveSessionId).toBe(sessionId);

    await publisher.release();
    await publishTestMedia(server, host, sessionId);
    await startTestBroadcast(server, await createTestUser(server));
    await server.waitForJobs();
    expect((await follower.api.listNotifications({ query: {} })).items).toHaveLength(1);
  });

  it('keeps one open session per host under concurrent starts', async () => {
    const { host, follower } = await createHostAndFollower();
    const { socket, sessionId } = await startTestBroadcast(server, host);
    const viewer = await joinTestSession(server, follower, sessionId);
    const ended = waitForSocketEvent(viewer.socket, 'live:end');

    await Promise.all([1, 2, 3].map(() => sendSocketEvent(socket, 'live:start', SESSION_INPUT)));

    expect(await ended).toEqual({ sessionId });
    const rows = await server.queryRows(
      `SELECT state FROM live_sessions WHERE host_id = $1 AND state <> 'ended'`,
      [host.id],
    );
    expect(rows).toEqual([{ state: 'starting' }]);
  });

  it('normalizes the title and drops the tuning of an instrument that has none', async () => {
    const socket = await connectTestSocket(server, await createTestUser(server));
    const input = { title: '  ii–V–I \n jam ', instrument: 'piano', tuning: 'Drop D' };
    const { session } = await sendSocketEvent(socket, 'live:start', input);
    expect(session).toMatchObject({ title: 'ii–V–I jam', tuning: '', state: 'starting' });
  });

  it('names the invalid field', async () => {
    const socket = await connectTestSocket(server, await createTestUser(server));
    const cases = [
      [{ title: ' ' }, { title: 'Give your jam a title' }],
      [{ title: '🎸'.repeat(81) }, { title: 'Max 80 characters' }],
      [{ instrument: 'kazoo' }, { instrument: 'Choose an instrument' }],
      [{ tuning: '' }, { tuning: 'Choose a tuning' }],
    ];
    for (const [change, fields] of cases) {
      await expect(
        sendSocketEvent(socket, 'live:start', { ...SESSION_INPUT, ...change }),
      ).rejects.toMatchObject({ code: 'validation_failed', fields });
    }
  });
});

describe('live:end', () => {
  it('tells viewers, closes the media and reports a summary', async () => {
    const [host, viewer] = await createTestUsers(server, 2);
    const { socket, sessionId } = await startTestBroadcast(server, host);
    const counted = waitForSocketEvent(socket, 'viewers');
    const { socket: viewerSocket } = await joinTestSession(server, viewer, sessionId);
    const peer = await connectTestPeer(server, viewer, sessionId, 'viewer');
    await sendSocketEvent(viewerSocket, 'chat:send', { sessionId, text: 'Nice' });
    await sendSocketEvent(viewerSocket, 'hearts:send', { sessionId, count: 7 });
    await viewer.api.followUser({ params: { id: host.id } });
    await counted;

    const ended = waitForSocketEvent(viewerSocket, 'live:end');
    await sendSocketEvent(socket, 'live:end', { sessionId });
    await sendSocketEvent(socket, 'live:end', { sessionId });

    expect(await ended).toEqual({ sessionId });
    await server.waitForPeerOwners(sessionId, []);
    peer.close();
    const { summary } = await host.api.getLiveSummary({ params: { id: sessionId } });
    expect(summary).toMatchObject({
      endReason: 'host',
      totalViewerCount: 1,
      peakViewerCount: 1,
      heartCount: 7,
      messageCount: 1,
      newFollowerCount: 1,
    });
    expect(summary.durationMs).toBeGreaterThan(0);
    expect((await viewer.api.getUser({ params: { id: host.id } })).user.liveSessionId).toBeNull();
    const { snapshot } = await joinTestSession(server, viewer, sessionId);
    expect(snapshot.session).toMatchObject({ state: 'ended', viewerCount: 0 });
    await expect(connectTestPeer(server, host, sessionId, 'publisher')).rejects.toMatchObject({
      code: 'live_ended',
    });
  });

  it('ends the session of a suspended host', async () => {
    const { host, follower } = await createHostAndFollower();
    const { sessionId } = await startTestBroadcast(server, host);
    const { socket } = await joinTestSession(server, follower, sessionId);
    const ended = waitForSocketEvent(socket, 'live:end');
    await server.queryRows('UPDATE users SET suspended_at = now() WHERE id = $1', [host.id]);
    expect(await ended).toEqual({ sessionId });
    await server.waitForPeerOwners(sessionId, []);
  });
});

describe('GET /live-sessions', () => {
  it('lists followed hosts first, and filters by scope', async () => {
    const { host, follower } = await createHostAndFollower();
    const followed = await startTestBroadcast(server, host);
    const other = await startTestBroadcast(server, await createTestUser(server));
    const starting = await createTestSession(server, await createTestUser(server));

    const listIds = async (scope) =>
      (await follower.api.listLiveSessions({ query: { scope } })).items.map(({ id }) => id);

    expect(await listIds('following')).toEqual([followed.sessionId]);
    const allIds = await listIds('all');
    expect(allIds.slice(0, 2)).toEqual([followed.sessionId, other.sessionId]);
    expect(allIds).not.toContain(starting.sessionId);
  });
});

it('ends the stream and its media when a password change revokes the host’s session', async () => {
  const { host, follower } = await createHostAndFollower();
  const { sessionId } = await startTestBroadcast(server, await signInAgain(server, host));
  const { socket } = await joinTestSession(server, follower, sessionId);
  const ended = waitForSocketEvent(socket, 'live:end');

  await host.api.changePassword({
    body: { currentPassword: host.password, newPassword: 'another-password' },
  });

  expect(await ended).toEqual({ sessionId });
  await server.waitForPeerOwners(sessionId, []);
});
