import { CHAT_INTERVAL_MS, LIVE_SIGNAL_TIMEOUT_MS, MAX_LIVE_DURATION_MS } from '@riffcue/contracts';
import { startTestRelay } from '@riffcue/live-relay/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer, type TestServer } from '../support/start-test-server';
import { createTestDatabase } from '../support/test-database';
import {
  createTestSession,
  joinTestSession,
  publishTestMedia,
  RELAY_TEST_SECRET,
  startTestBroadcast,
} from '../support/test-live';
import { waitForSocketEvent } from '../support/test-socket';
import { createTestUser } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

// The clock moves only when a test moves it, so each timeout is checked to the millisecond.
let nowMs = Date.now();
const clock = { now: () => new Date(nowMs) };

let database, relay;
let server: TestServer;

async function startServer() {
  server = await startTestServer({
    services: { clock },
    environment: {
      DATABASE_URL: database.url,
      RELAY_URL: relay.url,
      SIGNING_SECRET: RELAY_TEST_SECRET,
      SERVER_ROLES: 'api',
    },
  });
}

beforeAll(async () => {
  [database, relay] = await Promise.all([createTestDatabase(), startTestRelay(RELAY_TEST_SECRET)]);
  await startServer();
});
afterAll(async () => {
  await server.stop();
  await relay.stop();
  await database.drop();
});

async function readSession(sessionId: string) {
  const sql = 'SELECT state, end_reason, last_signal_at FROM live_sessions WHERE id = $1';
  return (await server.queryRows(sql, [sessionId]))[0];
}

function waitForEndReason(sessionId: string) {
  return waitUntil('the session has ended', async () => (await readSession(sessionId)).end_reason);
}

/** The monitor applies the timeouts in the transaction that records this session's signal. */
function waitForRecentSignal(sessionId: string) {
  return waitUntil('the signal time is recent', async () => {
    return Date.parse((await readSession(sessionId)).last_signal_at) > nowMs - 10_000;
  });
}

async function startBroadcast() {
  const host = await createTestUser(server);
  return { host, ...(await startTestBroadcast(server, host)) };
}

async function startSilentBroadcast() {
  const broadcast = await startBroadcast();
  await broadcast.publisher.release();
  await waitUntil('the room is closed', async () =>
    (await relay.client.listRooms()).every(({ roomId }) => roomId !== broadcast.sessionId),
  );
  return broadcast;
}

describe('live session timeouts', () => {
  it('ends a silent session, and one that never started, after exactly 60 s', async () => {
    const active = await startBroadcast();
    const silent = await startSilentBroadcast();
    const unstarted = await createTestSession(server, await createTestUser(server));

    nowMs += LIVE_SIGNAL_TIMEOUT_MS - 1;
    await waitForRecentSignal(active.sessionId);
    expect(await readSession(silent.sessionId)).toMatchObject({ state: 'live' });
    expect(await readSession(unstarted.sessionId)).toMatchObject({ state: 'starting' });

    const ended = waitForSocketEvent(silent.socket, 'live:end');
    nowMs += 1;
    expect(await ended).toEqual({ sessionId: silent.sessionId });
    expect(await waitForEndReason(silent.sessionId)).toBe('no_signal');
    expect(await waitForEndReason(unstarted.sessionId)).toBe('no_signal');
    expect(await readSession(active.sessionId)).toMatchObject({ state: 'live' });
  });

  it('keeps a session whose host reconnects in time, until exactly 4 hours', async () => {
    const { host, sessionId } = await startSilentBroadcast();
    const limitMs = nowMs + MAX_LIVE_DURATION_MS;
    nowMs += LIVE_SIGNAL_TIMEOUT_MS - 1;
    await publishTestMedia(server, host, sessionId);
    await waitForRecentSignal(sessionId);

    nowMs = limitMs - 1;
    await waitForRecentSignal(sessionId);
    expect(await readSession(sessionId)).toMatchObject({ state: 'live' });
    nowMs = limitMs;
    expect(await waitForEndReason(sessionId)).toBe('time_limit');
  });

  it('applies both timeouts across a restart, and keeps a session that still has signal', async () => {
    const old = await startBroadcast();
    nowMs += MAX_LIVE_DURATION_MS - LIVE_SIGNAL_TIMEOUT_MS;
    const active = await startBroadcast();
    const silent = await startSilentBroadcast();

    await server.stop();
    nowMs += LIVE_SIGNAL_TIMEOUT_MS;
    await startServer();

    expect(await waitForEndReason(silent.sessionId)).toBe('no_signal');
    expect(await waitForEndReason(old.sessionId)).toBe('time_limit');
    expect(await readSession(active.sessionId)).toMatchObject({ state: 'live' });
  });
});

it('accepts one chat message in exactly 2 s over all sockets of a user', async () => {
  const { host, socket, sessionId } = await startBroadcast();
  const { socket: secondSocket } = await joinTestSession(server, host, sessionId);
  async function countAcceptedMessages() {
    const results = await Promise.all(
      [socket, secondSocket, socket].map((sender) =>
        sender.emitWithAck('chat:send', { sessionId, text: 'Hi' }),
      ),
    );
    return results.filter(({ data }) => data).length;
  }

  expect(await countAcceptedMessages()).toBe(1);
  nowMs += CHAT_INTERVAL_MS - 1;
  expect(await countAcceptedMessages()).toBe(0);
  nowMs += 1;
  expect(await countAcceptedMessages()).toBe(1);
});
