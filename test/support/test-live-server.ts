import { isDeepStrictEqual } from 'node:util';

import { startTestRelay } from '@riffcue/live-relay/testing';
import { afterAll, beforeAll } from 'vitest';

import { startTestServer } from './start-test-server';
import { RELAY_TEST_SECRET } from './test-live';
import { waitUntil } from './wait-until';

async function startLiveTestServer() {
  const relay = await startTestRelay(RELAY_TEST_SECRET);
  const environment = { RELAY_URL: relay.url, SIGNING_SECRET: RELAY_TEST_SECRET };
  const server = await startTestServer({ environment });
  return {
    ...server,
    relay,
    /** Waits until exactly userIds have a media connection to the session. */
    waitForPeerOwners: (sessionId: string, userIds: string[]) =>
      waitUntil(`the peer owners are [${userIds}]`, async () => {
        const room = (await relay.client.listRooms()).find(({ roomId }) => roomId === sessionId);
        return isDeepStrictEqual(new Set(room?.ownerIds), new Set(userIds));
      }),
  };
}

/** Runs a server and a relay that the test can inspect, for the enclosing file. */
export function useLiveTestServer() {
  // beforeAll fills the object before any test reads it.
  const server = {} as Awaited<ReturnType<typeof startLiveTestServer>>;
  beforeAll(async () => void Object.assign(server, await startLiveTestServer()));
  afterAll(async () => {
    await server.stop();
    await server.relay.stop();
  });
  return server;
}
