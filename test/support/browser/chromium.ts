import { existsSync } from 'node:fs';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { readEnvironment } from '@riffcue/server';

const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
} satisfies BrowserContextOptions;

/** Returns options for the installed Chromium, with a fake camera and microphone. */
export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const executablePath = readEnvironment().CHROMIUM_PATH ?? CHROMIUM_PATHS.find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    );
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,OptimizationHints,Translate',
      ...extraArguments,
    ],
  };
}
