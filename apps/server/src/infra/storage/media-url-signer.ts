import { createHmac, timingSafeEqual } from 'node:crypto';

export const MEDIA_PATH = '/media';
const WEEK_SECONDS = 7 * 24 * 60 * 60;

export interface MediaUrlSigner {
  /** Returns a URL that is constant for a week, so that it caches, and valid for a further week. */
  signUrl(key: string): string;
  isSignatureValid(key: string, expiresAtSeconds: number, signature: string): boolean;
}

export function createMediaUrlSigner(
  { publicUrl, signingSecret }: { publicUrl: string; signingSecret: string },
  getTimeMs: () => number = Date.now,
): MediaUrlSigner {
  function computeSignature(key: string, expiresAtSeconds: number): string {
    return createHmac('sha256', signingSecret)
      .update(`media:${expiresAtSeconds}:${key}`)
      .digest('base64url');
  }

  return {
    signUrl(key) {
      const weekIndex = Math.floor(getTimeMs() / 1000 / WEEK_SECONDS);
      const expiresAtSeconds = (weekIndex + 2) * WEEK_SECONDS;
      const signature = computeSignature(key, expiresAtSeconds);
      return `${publicUrl}${MEDIA_PATH}/${key}?expires=${expiresAtSeconds}&signature=${signature}`;
    },

    isSignatureValid(key, expiresAtSeconds, signature) {
      const expected = Buffer.from(computeSignature(key, expiresAtSeconds));
      const actual = Buffer.from(signature);
      return (
        expiresAtSeconds * 1000 > getTimeMs() &&
        actual.length === expected.length &&
        timingSafeEqual(actual, expected)
      );
    },
  };
}
