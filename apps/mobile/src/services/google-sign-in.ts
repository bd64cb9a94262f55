export interface GoogleSignIn {
  /** Lets the user choose a Google account. Resolves to its ID token, or null when they cancel. */
  requestIdToken(): Promise<string | null>;
}
