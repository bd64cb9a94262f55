import { endpoints } from '@riffcue/contracts';
import { expect, it } from 'vitest';

import { type Actors, createActorCache } from './actors';
import { ENDPOINT_ROWS } from './endpoint-rows';
import { RAW_ROUTE_ROWS, sendRawRequest } from './raw-route-rows';
import { connectForPayload, getSocketStatus, SOCKET_EVENT_ROWS } from './socket-event-rows';
import { sendRequest } from '../../../dev/api-client';
import { LIVE_ENVIRONMENT } from '../../support/test-live';
import { useTestServer } from '../../support/test-server';
import { connectTestSocket } from '../../support/test-socket';
import { createTestAccount } from '../../support/test-users';

const server = useTestServer({ environment: LIVE_ENVIRONMENT });
const getActors = createActorCache(server);

/** Calls send as each actor, checks that no response leaks the owner's data, and returns the statuses. */
async function collectStatuses(
  { nonOwner, blockedUser, owner, unpublishedPost }: Actors,
  send: (token: string | undefined) => Promise<Response>,
) {
  const statuses = [];
  for (const actor of [undefined, nonOwner, blockedUser, owner]) {
    const response = await send(actor?.token);
    const text = await response.text();
    statuses.push(response.status);
    expect(text).not.toContain('argon2');
    if (actor === owner) continue;
    expect(text).not.toContain(owner.email);
    expect(text).not.toContain(unpublishedPost.id);
    if (actor !== nonOwner) expect(text).not.toContain(`"${owner.handle}"`);
  }
  return statuses;
}

it('has a table row for every route and socket event of the server', () => {
  const routeNames = server.modules.flatMap(({ routes = [] }) => routes.map(({ name }) => name));
  const rawRouteKeys = server.modules.flatMap(({ rawRoutes = [] }) =>
    rawRoutes.flatMap(({ methods, path }) => methods.map((method) => `${method} ${path}`)),
  );
  const events = server.modules.flatMap(({ socketHandlers = [] }) =>
    socketHandlers.map(({ event }) => event),
  );

  expect(routeNames.sort()).toEqual(Object.keys(endpoints).sort());
  expect(Object.keys(ENDPOINT_ROWS).sort()).toEqual(routeNames);
  expect(Object.keys(RAW_ROUTE_ROWS).sort()).toEqual(rawRouteKeys.sort());
  expect(Object.keys(SOCKET_EVENT_ROWS).sort()).toEqual(events.sort());
});

it.each(Object.entries(ENDPOINT_ROWS))('authorizes endpoint %s', async (name, row) => {
  const actors = await getActors(row);
  const input = await row.prepare?.(actors);
  const statuses = await collectStatuses(actors, (token) =>
    sendRequest(server.url, token, endpoints[name], input),
  );
  expect(statuses).toEqual(row.expected);
});

it.each(Object.entries(RAW_ROUTE_ROWS))('authorizes route %s', async (routeKey, row) => {
  const actors = await getActors(row);
  const request = await row.prepare(actors);
  const statuses = await collectStatuses(actors, (token) =>
    sendRawRequest(server.url, token, routeKey, request),
  );
  expect(statuses).toEqual(row.expected);
});

it.each(Object.entries(SOCKET_EVENT_ROWS))('authorizes socket event %s', async (event, row) => {
  const actors = await getActors(row);
  const payload = await row.prepare!(actors);
  const statuses = await collectStatuses(actors, async (token) => {
    const result = await connectForPayload(server, token, payload).then(
      (socket) => socket.emitWithAck(event, payload).finally(() => socket.close()),
      (error) => ({ error: { code: error.message } }),
    );
    return Response.json(result, { status: getSocketStatus(result.error?.code) });
  });
  expect(statuses).toEqual(row.expected);
});

it('answers 404 to a non-owner on every route of an unpublished post', async () => {
  const { nonOwner, unpublishedPost } = await getActors({});
  const statuses = new Set();
  for (const endpoint of Object.values(endpoints).filter(({ path }) =>
    path.startsWith('/posts/:id'),
  )) {
    const body = 'body' in endpoint ? { text: 'Text', caption: 'Text' } : undefined;
    statuses.add(
      (await sendRequest(server.url, nonOwner.token, endpoint, { params: unpublishedPost, body }))
        .status,
    );
  }
  expect([...statuses]).toEqual([404]);
});

it('refuses an account without a profile wherever a profile is required', async () => {
  const account = await createTestAccount(server);
  const params = { id: account.id, userId: account.id };
  const errorCodes = new Set();
  for (const endpoint of Object.values(endpoints).filter(({ access }) => access === 'profile')) {
    const response = await sendRequest(server.url, account.token, endpoint, { params });
    errorCodes.add((await response.json()).error.code);
  }
  const socket = await connectTestSocket(server, account);
  for (const event of Object.keys(SOCKET_EVENT_ROWS))
    errorCodes.add((await socket.emitWithAck(event, {})).error.code);

  expect([...errorCodes]).toEqual(['profile_required']);
});
