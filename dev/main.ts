import { exitWithError, readEnvironment, stopOnSignals } from '@riffcue/server';

import { loadDemoDataOnce, TEST_LOGIN } from './demo';
import { readDevOptions } from './dev-options';
import { assertPortIsFree, startMetro } from './metro';
import { DEFAULT_PORT, startDevServer } from './server/start-dev-server';

async function startDevelopment(): Promise<void> {
  const environment = readEnvironment();
  const { isLan, host, metroPort } = await readDevOptions(process.argv.slice(2), environment);
  const metroUrl = `http://${host}:${metroPort}`;
  const apiUrl = `http://${host}:${environment.PORT ?? DEFAULT_PORT}`;
  await assertPortIsFree(metroPort);

  const server = await startDevServer(
    { ...environment, PUBLIC_URL: apiUrl, ...(isLan && { HOST: '0.0.0.0', LIVE_PUBLIC_IP: host }) },
    [metroUrl],
  );
  const metro = startMetro({ port: metroPort, apiUrl, isLan });
  stopOnSignals(async () => {
    await Promise.all([metro.stop(), server.stop()]);
  });

  console.log('Bundling the app. The first start takes a few minutes.');
  await Promise.all([
    metro.waitForBundle(),
    loadDemoDataOnce(apiUrl, server.context.config.databaseUrl),
  ]);

  console.log(
    `\nRiffcue is running. Press Ctrl-C to stop.\n\n  Preview  ${metro.url}\n  API      ${apiUrl}`,
  );
  console.log(`  Sign in  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
  if (isLan) console.log(`  Phone    ${metroUrl} (open it in a development build)`);
}

await startDevelopment().catch(exitWithError);
