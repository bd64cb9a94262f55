let authToken: string | null = null;
let handleRejectedToken: (() => void) | undefined;

/** Returns the bearer token of the session, or null when signed out. */
export function getAuthToken(): string | null {
  return authToken;
}

/** Sets the token of later requests. onRejected runs when the server no longer accepts it. */
export function setAuthToken(token: string | null, onRejected?: () => void): void {
  authToken = token;
  handleRejectedToken = onRejected;
}

/** Ignores a token that a later sign-in has replaced. */
export function reportRejectedToken(token: string | null): void {
  if (token === authToken) handleRejectedToken?.();
}
