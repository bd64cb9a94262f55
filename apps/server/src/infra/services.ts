import type { JWTVerifyGetKey } from 'jose';

import type { Clock } from './clock';
import type { RawRoute } from './http/route';
import type { Logger } from './logger';
import type { Mailer } from './mailer';
import type { MediaProcessor } from './media-processor';
import type { RateLimitRules } from './rate-limit/rules';
import type { ObjectStorage } from './storage';

/** What an entry point hands to createServer. */
export interface ServerServices {
  clock: Clock;
  logger: Logger;
  storage: ObjectStorage;
  mediaProcessor: MediaProcessor;
  /** Null when no mail server is configured. */
  mailer: Mailer | null;
  /** Resolves the public key of a Google ID token. */
  googleKeySet: JWTVerifyGetKey;
  /** An action without a rule is not limited. */
  rateLimitRules: Partial<RateLimitRules>;
  /** Browser origins that may call the API. */
  corsOrigins: (string | RegExp)[];
  /** Routes that the entry point serves beside those of the modules. */
  extraRoutes: RawRoute[];
}
