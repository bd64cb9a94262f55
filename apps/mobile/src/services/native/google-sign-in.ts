import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import { getApplicationId } from '@/lib/app-info';

import type { GoogleSignIn } from '../google-sign-in';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Runs the authorization code flow with PKCE in expo-web-browser's authentication session. */
async function requestIdToken(clientId: string): Promise<string | null> {
  // Google's iOS and Android clients accept the application id as a scheme, but not `riffcue`.
  const redirectUri = `${getApplicationId()}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (!('params' in result) || result.error?.code === 'access_denied') return null;
  if (result.error) throw result.error;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) throw new Error('The authorization lacks code or codeVerifier');
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('The token response lacks id_token');
  return idToken;
}

/** Returns null without a clientId. */
export function createNativeGoogleSignIn(clientId: string | undefined): GoogleSignIn | null {
  return clientId ? { requestIdToken: () => requestIdToken(clientId) } : null;
}
