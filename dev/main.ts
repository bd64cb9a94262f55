import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { exitWithError, readEnvironment, StartupError, stopOnSignals } from '@riffcue/server';

import { loadDemoDataOnce, TEST_LOGIN } from './demo';
import { assertPortIsFree, startMetro } from './metro';
import { getDatabaseUrl } from './server/local-database';
import { DEFAULT_PORT, startDevServer } from './server/start-dev-server';

const DEFAULT_METRO_PORT = 8081;

function findLanAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!entry)
    throw new StartupError(
      '--lan found no network address. Connect this computer to the phone’s network.',
    );
  return entry.address;
}

async function startDevelopment(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values.lan;
  const environment = readEnvironment();
  const host = isLan ? findLanAddress() : '127.0.0.1';
  const metroPort = Number(environment.METRO_PORT ?? DEFAULT_METRO_PORT);
  const apiUrl = `http://${host}:${environment.PORT ?? DEFAULT_PORT}`;
  await assertPortIsFree(metroPort);

  const server = await startDevServer({
    ...environment,
    PUBLIC_URL: apiUrl,
    ...(isLan && {
      HOST: '0.0.0.0',
      LIVE_PUBLIC_IP: host,
      PREVIEW_ORIGINS: `http://${host}:${metroPort}`,
    }),
  });
  const metro = startMetro({ port: metroPort, apiUrl, isLan });
  stopOnSignals(async () => {
    await Promise.all([metro.stop(), server.stop()]);
  });

  console.log('Bundling the app. The first start takes a few minutes.');
  await Promise.all([metro.waitForBundle(), loadDemoDataOnce(apiUrl, getDatabaseUrl(environment))]);

  console.log(
    `\nRiffcue is running. Press Ctrl-C to stop.\n\n  Preview  ${metro.url}\n  API      ${apiUrl}`,
  );
  console.log(`  Sign in  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
  if (isLan) console.log(`  Phone    http://${host}:${metroPort} (open it in a development build)`);
}

await startDevelopment().catch(exitWithError);
