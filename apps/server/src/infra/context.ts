import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { RateLimiter } from './rate-limit/rate-limiter';
import type { ServerServices } from './services';
import type { SocketServer } from './sockets/socket-types';
import type { MediaUrlSigner } from './storage';

export interface ServerContext extends ServerServices {
  config: ServerConfig;
  database: Database;
  /** Reaches the sockets of every API process, from a process with any role. */
  io: SocketServer;
  mediaUrlSigner: MediaUrlSigner;
  rateLimiter: RateLimiter;
}
