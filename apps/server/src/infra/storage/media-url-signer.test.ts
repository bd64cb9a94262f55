import { expect, it } from 'vitest';

import { createMediaUrlSigner } from './media-url-signer';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const WEEK_START_MS = 3000 * WEEK_MS;
const KEY = 'users/1/posts/2/video.mp4';

function createSigner(timeMs, signingSecret = 'secret') {
  return createMediaUrlSigner({ publicUrl: 'https://riffcue.test', signingSecret }, () => timeMs);
}

const signedUrl = createSigner(WEEK_START_MS).signUrl(KEY);
const { searchParams } = new URL(signedUrl);
const expiresAtSeconds = Number(searchParams.get('expires'));
const signature = searchParams.get('signature');

it('returns the same URL for one week', () => {
  expect(createSigner(WEEK_START_MS + WEEK_MS - 1).signUrl(KEY)).toBe(signedUrl);
  expect(createSigner(WEEK_START_MS + WEEK_MS).signUrl(KEY)).not.toBe(signedUrl);
});

it.each([
  [2 * WEEK_MS - 1, true],
  [2 * WEEK_MS, false],
])('%i ms after the start of its week, the validity of a URL is %s', (elapsedMs, expected) => {
  const signer = createSigner(WEEK_START_MS + elapsedMs);
  expect(signer.isSignatureValid(KEY, expiresAtSeconds, signature)).toBe(expected);
});

it('rejects a different key, expiry, signature or secret', () => {
  const signer = createSigner(WEEK_START_MS);
  expect(signer.isSignatureValid(`${KEY}/..`, expiresAtSeconds, signature)).toBe(false);
  expect(signer.isSignatureValid(KEY, expiresAtSeconds + 1, signature)).toBe(false);
  expect(signer.isSignatureValid(KEY, expiresAtSeconds, signature.slice(1))).toBe(false);
  const otherSigner = createSigner(WEEK_START_MS, 'other secret');
  expect(otherSigner.isSignatureValid(KEY, expiresAtSeconds, signature)).toBe(false);
});
