import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';

import type { ServerConfig } from './config';

export type { Logger };

/** Keeps an allowlist of properties: pg attaches row values and its client to an error. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) };
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code };
}

export function createLogger(
  level: ServerConfig['logLevel'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError, error: serializeError } }, destination);
}
