import {
  createProductionServices,
  createServer,
  type Environment,
  type MailMessage,
  parseConfig,
  type RunningServer,
} from '@riffcue/server';

import { createFakeMailer } from './fake-mailer';
import { createDatabaseIfMissing, getDatabaseUrl } from './local-database';

export const DEFAULT_PORT = '4000';
export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function printMail({ to, subject, text }: MailMessage): void {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
}

/** Starts the server with development defaults for the variables that environment lacks. */
export async function startDevServer(environment: Environment): Promise<RunningServer> {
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
  });
  await createDatabaseIfMissing(config.databaseUrl);
  return createServer(config, {
    ...createProductionServices(config),
    mailer: createFakeMailer(printMail),
    rateLimitRules: {},
    corsOrigins: [LOOPBACK_ORIGIN_PATTERN, ...(environment.PREVIEW_ORIGINS?.split(',') ?? [])],
  });
}
