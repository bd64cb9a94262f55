import { Logger as QueueLogger } from 'graphile-worker';

import type { Logger } from '../logger';

/** Forwards graphile-worker's errors as warnings and its other messages at debug level. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => {
    logger[level === 'error' ? 'warn' : 'debug'](message);
  });
}
