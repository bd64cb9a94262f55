import type { ErrorCode } from '@riffcue/contracts';

/** The server's codes, and two for a request that got no response. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout';

const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'network_error',
  'timeout',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** User-facing messages by input field. */
  readonly fields: Record<string, string>;
  /** The Retry-After header of the response. */
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ApiErrorCode,
    message: string,
    fields: Record<string, string> = {},
    retryAfterSeconds?: number,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns whether error is an ApiError with one of codes. */
export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_ERROR_CODES);
}
