import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

import { EXPO_ENVIRONMENT } from '../../../dev/expo-environment';

const DEV_DIRECTORY = fileURLToPath(new URL('../../../dev', import.meta.url));
export const WEB_EXPORT_DIRECTORY = `${DEV_DIRECTORY}/dist`;

/** Bundles dev/ for the browser. With REUSE_WEB_EXPORT set, keeps the previous bundle instead. */
export async function exportWebApp() {
  if (process.env.REUSE_WEB_EXPORT) return;
  await execa('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
  });
}
