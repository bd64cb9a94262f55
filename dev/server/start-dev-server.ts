import {
  createServer,
  type Environment,
  type MailMessage,
  parseConfig,
  type RunningServer,
} from '@riffcue/server';

import { createDevServices } from './dev-services';
import type { FakeMailer } from './fake-mailer';
import { FAKE_GOOGLE_CLIENT_ID } from '../google-issuer-settings';
import { createDatabaseIfMissing, getDatabaseUrl } from './local-database';

export const DEFAULT_PORT = '4000';

function printMail({ to, subject, text }: MailMessage): void {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
}

/** Starts the server with development defaults for the variables that environment lacks. */
export async function startDevServer(
  environment: Environment,
  previewOrigins: string[] = [],
): Promise<RunningServer & { mailer: FakeMailer }> {
  const port = environment.PORT ?? DEFAULT_PORT;
  const config = parseConfig({
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    DATABASE_URL: getDatabaseUrl(environment),
    STORAGE_URL: new URL('../../.data/storage', import.meta.url).href,
    SIGNING_SECRET: 'riffcue-development-signing-secret',
    LIVE_UDP_PORT: '0',
    LOG_LEVEL: 'warn',
    ...environment,
    GOOGLE_CLIENT_IDS: [FAKE_GOOGLE_CLIENT_ID, environment.GOOGLE_CLIENT_IDS].join(),
  });
  await createDatabaseIfMissing(config.databaseUrl);
  const { services, mailer } = createDevServices(config, printMail);
  const server = await createServer(config, {
    ...services,
    corsOrigins: [...services.corsOrigins, ...previewOrigins],
  });
  return { ...server, mailer };
}
