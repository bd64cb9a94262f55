import { createRemoteJWKSet } from 'jose';

import { systemClock } from './infra/clock';
import type { ServerConfig } from './infra/config';
import { createLogger } from './infra/logger';
import { createSmtpMailer } from './infra/mailer';
import { RATE_LIMIT_RULES } from './infra/rate-limit/rules';
import type { ServerServices } from './infra/services';
import { createObjectStorage } from './infra/storage';
import { createFfmpegProcessor } from './modules/media';

const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export function createProductionServices(config: ServerConfig): ServerServices {
  return {
    clock: systemClock,
    logger: createLogger(config.logLevel),
    storage: createObjectStorage(config.storageUrl),
    mediaProcessor: createFfmpegProcessor(config.ffmpegPath),
    mailer: config.smtpUrl ? createSmtpMailer(config.smtpUrl, config.mailFrom) : null,
    googleKeySet: createRemoteJWKSet(new URL(GOOGLE_JWKS_URL)),
    rateLimitRules: RATE_LIMIT_RULES,
    corsOrigins: [],
    extraRoutes: [],
  };
}
