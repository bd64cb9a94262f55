/** Shared by the fake Google issuer of the dev server and the preview's sign-in button. */
export const FAKE_GOOGLE_CLIENT_ID = 'riffcue-dev';
export const FAKE_GOOGLE_AUTHORIZATION_PATH = '/dev/google/authorize';
