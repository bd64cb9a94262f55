import { endpoints, type Session } from '@riffcue/contracts';
import { randomUUID } from 'expo-crypto';
import type { z } from 'zod';

import { ApiError } from '@/api';

interface Account {
  id: string;
  email: string;
  /** Absent for a Google account. */
  password?: string;
}

/** Throws the ApiError of a 401, 409 or 422 response to refuse. */
type AuthHandler = (request: { body: unknown }) => Session;

interface FakeAuthServer {
  handlers: Record<'signUp' | 'signIn' | 'signInWithGoogle', AuthHandler>;
  /** Returns a Google ID token for email that `signInWithGoogle` accepts. */
  issueIdToken(email: string): string;
}

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const fields = result.error.issues.map(({ path, message }) => [path.join('.'), message]);
  throw new ApiError('validation_failed', 'body is invalid', Object.fromEntries(fields));
}

function createSession({ id, email, password }: Account): Session {
  return {
    token: randomUUID(),
    user: { id, email, hasPassword: password !== undefined, hasProfile: false },
  };
}

/** An in-memory server for the three routes that start a session. */
export function createFakeAuthServer(): FakeAuthServer {
  const accountByEmail = new Map<string, Account>();
  const emailByIdToken = new Map<string, string>();

  function createAccount(email: string, password?: string): Account {
    if (accountByEmail.has(email)) throw new ApiError('email_in_use', 'email has an account');
    const account = { id: randomUUID(), email, password };
    accountByEmail.set(email, account);
    return account;
  }

  return {
    handlers: {
      signUp({ body }) {
        const { email, password } = parseBody(endpoints.signUp.body, body);
        return createSession(createAccount(email, password));
      },
      signIn({ body }) {
        const { email, password } = parseBody(endpoints.signIn.body, body);
        const account = accountByEmail.get(email);
        if (account?.password !== password) {
          throw new ApiError('invalid_credentials', 'email and password match no account');
        }
        return createSession(account);
      },
      signInWithGoogle({ body }) {
        const email = emailByIdToken.get(parseBody(endpoints.signInWithGoogle.body, body).idToken);
        if (!email) throw new ApiError('invalid_google_token', 'idToken was not issued here');
        const account = accountByEmail.get(email);
        return createSession(account && !account.password ? account : createAccount(email));
      },
    },
    issueIdToken(email) {
      const idToken = randomUUID();
      emailByIdToken.set(idToken, email);
      return idToken;
    },
  };
}
