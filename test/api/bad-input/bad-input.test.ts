import { buildEndpointPath, endpoints } from '@riffcue/contracts';
import { expect, it } from 'vitest';

import { BAD_CURSORS, BAD_TEXTS, BAD_VALUES, generateMutations } from './mutations';
import { type RequestInput, sendRequest } from '../../../dev/api-client';
import { LIVE_ENVIRONMENT } from '../../support/test-live';
import { buildPostInput } from '../../support/test-posts';
import { useTestServer } from '../../support/test-server';
import { connectTestSocket } from '../../support/test-socket';
import { createTestUser } from '../../support/test-users';
import { createActorCache } from '../authorization/actors';
import { ENDPOINT_ROWS } from '../authorization/endpoint-rows';
import { RAW_ROUTE_ROWS, sendRawRequest } from '../authorization/raw-route-rows';
import {
  connectForPayload,
  getSocketStatus,
  SOCKET_EVENT_ROWS,
} from '../authorization/socket-event-rows';

const ID_PATTERN = /[\da-f-]{36}/g;
const BAD_PATH_SEGMENTS = [
  'x',
  '%00',
  '%E0%A4%A',
  '%ED%A0%80',
  '9'.repeat(30),
  '00000000-0000-0000-0000-000000000000',
];

const server = useTestServer({ environment: LIVE_ENVIRONMENT });
const getActors = createActorCache(server);

async function expectNoServerError(response: Response, input: unknown) {
  const text = await response.text();
  expect.soft(response.status, JSON.stringify(input).slice(0, 400)).toBeLessThan(500);
  return text;
}

function listBadPaths(path: string) {
  return (path.match(ID_PATTERN) ?? []).flatMap((id) =>
    BAD_PATH_SEGMENTS.map((segment) => path.replace(id, segment)),
  );
}

/** Returns value with the fields of schema that it omits, so that those are mutated too. */
function addOptionalFields(schema, value) {
  return {
    ...Object.fromEntries(Object.keys(schema?.shape ?? {}).map((name) => [name, undefined])),
    ...value,
  };
}

function* generateBadInputs(endpoint, input: RequestInput) {
  for (const name of Object.keys(addOptionalFields(endpoint.query, input.query))) {
    for (const value of name === 'cursor' ? [...BAD_TEXTS, ...BAD_CURSORS] : BAD_TEXTS) {
      yield { ...input, query: { ...input.query, [name]: value } };
    }
  }
  if (!endpoint.body) return;
  for (const body of generateMutations(addOptionalFields(endpoint.body, input.body)))
    yield { ...input, body };
  yield { ...input, idempotencyKey: '\xff'.repeat(6000) };
}

it.each(
  Object.entries(ENDPOINT_ROWS).filter(
    ([name]) => endpoints[name].params || endpoints[name].query || endpoints[name].body,
  ),
)('endpoint %s returns no 5xx', async (name, row) => {
  const endpoint = endpoints[name];
  const actors = await getActors(row);
  const { token } = actors.owner;
  const validInput = (await row.prepare?.(actors)) ?? {};
  const validPath = buildEndpointPath(endpoint.path, validInput.params);
  const request = {
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(validInput.body),
  };

  for (const input of generateBadInputs(endpoint, validInput)) {
    await expectNoServerError(await sendRequest(server.url, token, endpoint, input), input);
  }
  for (const path of [...listBadPaths(validPath), `${validPath}?q=%E0&q=b&cursor=a&cursor=b`]) {
    await expectNoServerError(
      await sendRawRequest(server.url, token, endpoint.method, { ...request, path }),
      path,
    );
  }
});

it('createPost without an uploadId returns no 5xx', async () => {
  const { token, api } = await createTestUser(server);
  for (const body of generateMutations(
    addOptionalFields(endpoints.createPost.body, buildPostInput()),
  )) {
    const response = await sendRequest(server.url, token, endpoints.createPost, { body });
    const { post } = JSON.parse(await expectNoServerError(response, body));
    // Keeps the limit on unfinished uploads from refusing the remaining bodies.
    if (post) await api.deletePost({ params: { id: post.id } });
  }
});

it.each(Object.entries(RAW_ROUTE_ROWS))('route %s returns no 5xx', async (routeKey, row) => {
  const actors = await getActors(row);
  const request = await row.prepare(actors);
  const changes = [
    ...listBadPaths(request.path).map((path) => ({ path })),
    { path: `${request.path}?expires=1e999&signature=%00` },
    ...Object.keys(request.headers ?? {}).flatMap((name) =>
      ['', 'x', '-1', '9'.repeat(30)].map((value) => ({
        headers: { ...request.headers, [name]: value },
      })),
    ),
    ...(request.body ? BAD_TEXTS.map((body) => ({ body })) : []),
  ];
  for (const change of changes) {
    const response = await sendRawRequest(server.url, actors.owner.token, routeKey, {
      ...request,
      ...change,
    });
    await expectNoServerError(response, change);
  }
});

it.each(Object.entries(SOCKET_EVENT_ROWS))('socket event %s returns no 5xx', async (event, row) => {
  const actors = await getActors(row);
  const validPayload = await row.prepare!(actors);
  const socket = await connectForPayload(server, actors.owner.token, validPayload);
  for (const payload of generateMutations(validPayload)) {
    const { error } = await socket.emitWithAck(event, payload);
    expect
      .soft(getSocketStatus(error?.code), JSON.stringify(payload).slice(0, 400))
      .toBeLessThan(500);
  }
  socket.close();
});

it('refuses a socket whose token is malformed', async () => {
  for (const token of BAD_VALUES)
    await expect(connectTestSocket(server, { token })).rejects.toThrow('unauthenticated');
});

it.each([
  ['truncated JSON', '{"email":', {}],
  ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=unknown' }],
  ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }],
])('answers a body with %s with 400', async (_description, body, headers) => {
  const response = await sendRawRequest(server.url, undefined, 'POST', {
    path: endpoints.signIn.path,
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'malformed_request']);
});
