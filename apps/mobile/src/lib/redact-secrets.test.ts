import { emailSchema } from '@riffcue/contracts';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { redactSecrets } from './redact-secrets';

function redactMessage(message: string) {
  return redactSecrets({ message }).message;
}

it.each([
  [
    'GET https://a.example/media/v.mp4?expires=1&signature=ab_c failed',
    'GET https://a.example/media/v.mp4[redacted] failed',
  ],
  ['app.riffcue:/oauthredirect?code=4/0Ab&state=x', 'app.riffcue:/oauthredirect[redacted]'],
  ['Authorization: Bearer abc', 'Authorization: [redacted]'],
  ['rejected eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln', 'rejected [redacted]'],
  ['/users/riff%2Bcat%40example.com', '/users/[redacted]'],
  ['{"newPassword":"a \\" b","code":1}', '{"new[redacted]","code":1}'],
])('redacts %s', (message, expected) => {
  expect(redactMessage(message)).toBe(expected);
});

it('redacts every session token and every e-mail address that an account can have', () => {
  const tokens = fc
    .uint8Array({ minLength: 32, maxLength: 32 })
    .map((bytes) => Buffer.from(bytes).toString('base64url'));
  const emails = fc.emailAddress().filter((email) => emailSchema.safeParse(email).success);
  fc.assert(
    fc.property(fc.oneof(tokens, emails), (secret) => {
      expect(redactMessage(`value (${secret}) is invalid`)).toBe('value ([redacted]) is invalid');
    }),
    { seed: 1 },
  );
});

it('removes properties with secret names at any depth', () => {
  const json = { requests: [{ headers: { Authorization: 'x', Accept: '*/*' }, idToken: 'x' }] };
  expect(redactSecrets(json)).toEqual({ requests: [{ headers: { Accept: '*/*' } }] });
});

it('keeps ids, stack frames and ordinary messages', () => {
  const json = {
    user: { id: '6d1c7a52-40be-4f6b-8a0e-93c5d2e4f871' },
    frames: [{ filename: 'app:///node_modules/@gorhom/bottom-sheet/index.js', lineno: 12 }],
    message: "Cannot read property 'atMs' of undefined in post?.chordMarks, at chord C#m",
  };
  expect(redactSecrets(json)).toEqual(json);
});
