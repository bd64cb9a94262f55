export { createServer, type RunningServer } from './create-server';
export { parseInput } from './infra/api-error';
export { DAY_MS, HOUR_MS } from './infra/clock';
export { type Environment, parseConfig, readEnvironment, type ServerConfig } from './infra/config';
export type { ServerContext } from './infra/context';
export { connectClient } from './infra/database/connect-client';
export { acquireTransactionLock } from './infra/database/database.queries';
export { isMissingDatabase, isPermissionDenied } from './infra/database/errors';
export { getEntryPoint } from './infra/entry-points';
export { getErrorCode } from './infra/error-code';
export type { RawRoute } from './infra/http/route';
export { createLogger } from './infra/logger';
export type { Mailer, MailMessage } from './infra/mailer';
export type { MediaProcessor } from './infra/media-processor';
export type { ServerServices } from './infra/services';
export { stopOnSignals } from './infra/shutdown';
export { exitWithError, StartupError } from './infra/startup-error';
export { createS3Client } from './infra/storage';
export { migrateDatabase } from './migrate-database';
export {
  createFfmpegProcessor,
  type FfmpegRunner,
  withFfmpegRunner,
  withWorkDirectory,
} from './modules/media';
export { createProductionServices } from './production-services';
