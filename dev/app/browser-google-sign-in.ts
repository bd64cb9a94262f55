import { waitForDelay } from '@/lib/delay';
import type { GoogleSignIn } from '@/services/google-sign-in';

import { FAKE_GOOGLE_AUTHORIZATION_PATH } from '../google-issuer-settings';
import { LOOPBACK_ORIGIN_PATTERN } from '../server/loopback';

const POLL_INTERVAL_MS = 100;
/** A document of the preview's origin that does not start a second copy of the app. */
const REDIRECT_PATH = '/favicon.ico';

function readIdToken(popup: Window): string | null {
  try {
    return new URLSearchParams(popup.location.hash.slice(1)).get('id_token');
  } catch {
    // The location is unreadable while popup is at the issuer's origin.
    return null;
  }
}

async function requestIdToken(apiUrl: string): Promise<string | null> {
  const query = new URLSearchParams({ redirect_uri: location.origin + REDIRECT_PATH });
  const url = `${apiUrl}${FAKE_GOOGLE_AUTHORIZATION_PATH}?${query}`;
  const popup = window.open(url, '_blank', 'width=420,height=520');
  if (!popup) throw new Error('The browser blocked the sign-in popup');

  let idToken: string | null = null;
  while (!idToken && !popup.closed) {
    await waitForDelay(POLL_INTERVAL_MS);
    idToken = readIdToken(popup);
  }
  popup.close();
  return idToken;
}

/** Opens the dev server's issuer in a popup. Returns null at an origin that the issuer refuses. */
export function createBrowserGoogleSignIn(apiUrl: string): GoogleSignIn | null {
  if (!LOOPBACK_ORIGIN_PATTERN.test(location.origin)) return null;
  return { requestIdToken: () => requestIdToken(apiUrl) };
}
