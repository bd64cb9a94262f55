import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseDeepLink } from './deep-links';

const ID = '0b9e7c1e-5d0a-4c56-9a44-3f1f6a1d2b7c';

it('maps users and live links to their routes', () => {
  expect(parseDeepLink(`riffcue://users/${ID}`)).toEqual({
    name: 'UserProfile',
    params: { userId: ID },
  });
  expect(parseDeepLink(`riffcue://live/${ID}`)).toEqual({
    name: 'LiveViewer',
    params: { sessionId: ID },
  });
});

it('reads a post link whatever its origin, letter case or suffix', () => {
  const prefixes = fc.constantFrom('riffcue://', 'Riffcue:///', 'http://localhost:8081/');
  const suffixes = fc.constantFrom('', '/', '?utm_source=chat', '/#top');
  fc.assert(
    fc.property(prefixes, fc.uuid(), suffixes, (prefix, postId, suffix) => {
      expect(parseDeepLink(`${prefix}posts/${postId.toUpperCase()}${suffix}`)).toEqual({
        name: 'Player',
        params: { postId },
      });
    }),
    { seed: 1 },
  );
});

it.each([
  '',
  'riffcue://',
  'riffcue://posts/42',
  `riffcue://settings/${ID}`,
  `riffcue://posts/${ID}/edit`,
])('ignores "%s"', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
