import { createHash } from 'node:crypto';

import { emailSchema } from '@riffcue/contracts';
import { parseInput, type RawRoute } from '@riffcue/server';
import {
  generateKeyPair,
  type GenerateKeyPairResult,
  type JWTPayload,
  type JWTVerifyGetKey,
  SignJWT,
} from 'jose';
import { z } from 'zod';

import { LOOPBACK_ORIGIN_PATTERN } from './loopback';
import { FAKE_GOOGLE_AUTHORIZATION_PATH, FAKE_GOOGLE_CLIENT_ID } from '../google-issuer-settings';

export interface FakeGoogleIssuer {
  keySet: JWTVerifyGetKey;
  /** Signs an ID token with Google's claims for email, overridden by claims. */
  issueIdToken(email: string, claims?: JWTPayload): Promise<string>;
  /** An authorization endpoint for OpenID Connect's implicit flow that accepts any e-mail. */
  authorizationRoute: RawRoute;
}

const KEY_ID = 'riffcue-dev';
const TOKEN_LIFETIME_SECONDS = 3600;

const authorizationQuerySchema = z.object({
  redirect_uri: z
    .url({ abort: true })
    .refine((url) => LOOPBACK_ORIGIN_PATTERN.test(new URL(url).origin)),
  state: z.string().default(''),
  nonce: z.string().optional(),
  email: emailSchema.optional(),
});

/** Submitting the form repeats the request with `email` added to its query. */
const ACCOUNT_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local Google sign-in</title>
<style>
  :root { color-scheme: dark; font: 16px/1.4 system-ui }
  form { display: grid; gap: 12px; max-width: 340px; margin: 48px auto; padding: 0 24px }
  input, button { font: inherit; padding: 12px }
</style>
<form>
  <h1>Local Google sign-in</h1>
  <p>This page stands in for Google during development. Any address works.</p>
  <label for="email">Google e-mail</label>
  <input id="email" type="email" value="google.player@example.com" required autofocus>
  <button>Continue</button>
</form>
<script>
  document.forms[0].onsubmit = (event) => {
    event.preventDefault();
    location.search += '&email=' + encodeURIComponent(event.target.email.value);
  };
</script>`;

/** fallbackKeySet serves other key ids, so a phone's development build can use real Google. */
export function createFakeGoogleIssuer(fallbackKeySet?: JWTVerifyGetKey): FakeGoogleIssuer {
  let keyPair: Promise<GenerateKeyPairResult> | undefined;
  const getKeyPair = (): Promise<GenerateKeyPairResult> => (keyPair ??= generateKeyPair('RS256'));

  async function issueIdToken(email: string, claims?: JWTPayload): Promise<string> {
    const token = new SignJWT({
      iss: 'https://accounts.google.com',
      aud: FAKE_GOOGLE_CLIENT_ID,
      sub: createHash('sha256').update(email).digest('hex'),
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      email,
      email_verified: true,
      ...claims,
    });
    const { privateKey } = await getKeyPair();
    return token.setProtectedHeader({ alg: 'RS256', kid: KEY_ID }).sign(privateKey);
  }

  return {
    keySet: async (header, token) =>
      fallbackKeySet && header.kid !== KEY_ID
        ? fallbackKeySet(header, token)
        : (await getKeyPair()).publicKey,
    issueIdToken,
    authorizationRoute: {
      methods: ['GET'],
      path: FAKE_GOOGLE_AUTHORIZATION_PATH,
      access: 'public',
      async handle(request, response) {
        // The route signs a token for any e-mail, and --lan opens the server to the network.
        const { remoteAddress, localAddress } = request.socket;
        if (remoteAddress !== localAddress) return response.sendStatus(403);

        const query = parseInput(authorizationQuerySchema, request.query, 'query');
        // The page needs its inline script, and as a popup its link to the preview that opened it.
        response.removeHeader('Content-Security-Policy');
        response.removeHeader('Cross-Origin-Opener-Policy');
        if (!query.email) return response.send(ACCOUNT_PAGE);

        const idToken = await issueIdToken(query.email, { nonce: query.nonce });
        const fragment = new URLSearchParams({ id_token: idToken, state: query.state });
        return response.redirect(`${query.redirect_uri}#${fragment}`);
      },
    },
  };
}
