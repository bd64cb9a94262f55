import { createHash, randomUUID } from 'node:crypto';

import { endpoints } from '@riffcue/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { RATE_LIMIT_RULES } from '../../apps/server/src/infra/rate-limit/rules';
import { sendRequest } from '../../dev/api-client';
import {
  getSignallingPath,
  LIVE_ENVIRONMENT,
  postOffer,
  SESSION_INPUT,
} from '../support/test-live';
import { useTestServer } from '../support/test-server';
import { connectTestSocket } from '../support/test-socket';
import { createTestEmail, createTestUser, createTestUsers } from '../support/test-users';

const RULE = { maxCount: 2, windowSeconds: 60 };
const RATE_LIMITED = { status: 429, code: 'rate_limited' };

describe('by user or client address', () => {
  const rateLimitRules = Object.fromEntries(
    Object.keys(RATE_LIMIT_RULES).map((name) => [name, RULE]),
  );
  const server = useTestServer({ services: { rateLimitRules }, environment: LIVE_ENVIRONMENT });
  const expireWindows = () => server.queryRows('UPDATE rate_limits SET expire = 0');
  beforeEach(expireWindows);

  it.each([
    'signUp',
    'signIn',
    'signInWithGoogle',
    'requestPasswordReset',
    'confirmPasswordReset',
    'changePassword',
    'updateProfile',
    'createUpload',
    'createPost',
    'retryPost',
    'updateAvatar',
    'suggestGearNames',
    'createComment',
    'followUser',
    'explorePosts',
    'searchUsers',
    'listFollowers',
    'listFollowing',
    'createReport',
  ] as const)('limits %s until the window ends', async (name) => {
    const user = await createTestUser(server);
    await expireWindows();
    const callEndpoint = () =>
      sendRequest(server.url, user.token, endpoints[name], { params: { id: randomUUID() } });

    const responses = await Promise.all([callEndpoint(), callEndpoint(), callEndpoint()]);

    const limitedResponses = responses.filter(({ status }) => status === 429);
    expect(limitedResponses).toHaveLength(1);
    const retryAfterSeconds = Number(limitedResponses[0].headers.get('Retry-After'));
    expect(retryAfterSeconds).toBeGreaterThan(0);
    expect((await limitedResponses[0].json()).error).toEqual({
      code: 'rate_limited',
      message: `Too many requests. Try again in ${retryAfterSeconds} seconds.`,
    });
    await expireWindows();
    expect((await callEndpoint()).status).not.toBe(429);
  });

  it.each([
    ['live:start', SESSION_INPUT],
    ['hearts:send', { sessionId: randomUUID(), count: 1 }],
  ])('limits the socket event %s', async (event, payload) => {
    const socket = await connectTestSocket(server, await createTestUser(server));

    const results = await Promise.all([1, 2, 3].map(() => socket.emitWithAck(event, payload)));

    expect(results.filter(({ error }) => error?.code === 'rate_limited')).toHaveLength(1);
  });

  it('limits offers to a live session', async () => {
    const user = await createTestUser(server);
    const path = getSignallingPath(randomUUID(), 'viewer');

    const responses = await Promise.all([1, 2, 3].map(() => postOffer(server, user, path, '')));

    expect(responses.map(({ status }) => status).sort()).toEqual([404, 404, 429]);
  });

  it('counts each user separately', async () => {
    const [user, otherUser] = await createTestUsers(server, 2);
    const followOtherUser = () => user.api.followUser({ params: { id: otherUser.id } });
    await Promise.all([followOtherUser(), followOtherUser()]);

    await expect(followOtherUser()).rejects.toMatchObject(RATE_LIMITED);
    await otherUser.api.followUser({ params: { id: user.id } });
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3']) {
      const headers = { 'X-Forwarded-For': address };
      statuses.push((await fetch(`${server.url}/auth/login`, { method: 'POST', headers })).status);
    }
    expect(statuses).toEqual([422, 422, 429]);
  });
});

describe('by e-mail address', () => {
  const server = useTestServer({
    services: {
      rateLimitRules: { signInByEmail: RULE, passwordResetByEmail: RULE, resetCodeByEmail: RULE },
    },
  });

  it.each(['signIn', 'requestPasswordReset', 'confirmPasswordReset'] as const)(
    'limits %s for one email in any letter case',
    async (name) => {
      const limitedEmail = createTestEmail();
      const statuses = [];
      for (const email of [
        limitedEmail,
        limitedEmail,
        limitedEmail.toUpperCase(),
        createTestEmail(),
      ]) {
        const body = { email, password: 'wrong password', code: '123456' };
        statuses.push((await sendRequest(server.url, undefined, endpoints[name], { body })).status);
      }
      expect(statuses.map((status) => status === 429)).toEqual([false, false, true, false]);
    },
  );

  it('stores neither the email nor its unkeyed hash', async () => {
    const email = createTestEmail();
    await server.guest.requestPasswordReset({ body: { email } });

    const tableText = JSON.stringify(await server.queryRows('SELECT key FROM rate_limits'));
    expect(tableText).toContain('passwordResetByEmail');
    expect(tableText).not.toContain(email);
    expect(tableText).not.toContain(createHash('sha256').update(email).digest('base64url'));
  });
});
