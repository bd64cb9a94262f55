import type { ErrorCode, ErrorResponse } from '@riffcue/contracts';
import type { z } from 'zod';

import { isForeignKeyViolation, isTransientDatabaseError } from './database/errors';
import { getErrorCode } from './error-code';
import { StorageUnavailableError } from './storage/object-storage';

type FieldMessages = Record<string, string>;

interface ApiErrorOptions extends ErrorOptions {
  fields?: FieldMessages;
  retryAfterSeconds?: number;
}

/** An error whose code, message and fields are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields?: FieldMessages;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

/** Also used for a resource that the caller may not see, so that its existence stays private. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist`);
}

export function createValidationError(fields: FieldMessages): ApiError {
  const message = `Invalid fields: ${Object.keys(fields).join(', ')}`;
  return new ApiError('validation_failed', message, { fields });
}

/** Throws validation_failed with each field's first message. inputName labels root issues. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const entries = result.error.issues.map(({ path, message }) => [path[0] ?? inputName, message]);
  throw createValidationError(Object.fromEntries(entries.reverse()));
}

const UNAVAILABLE_SYSTEM_CODE_PATTERN =
  /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN|NOSPC|DQUOT)$/;
const UNAVAILABLE_RETRY_AFTER_SECONDS = 2;

/** Maps any thrown value to the error that the client receives, with the original as its cause. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'A referenced record no longer exists', { cause: error });
  }
  if (
    error instanceof StorageUnavailableError ||
    isTransientDatabaseError(error) ||
    UNAVAILABLE_SYSTEM_CODE_PATTERN.test(getErrorCode(error))
  ) {
    return new ApiError('service_unavailable', 'A backing service is unavailable', {
      cause: error,
      retryAfterSeconds: UNAVAILABLE_RETRY_AFTER_SECONDS,
    });
  }
  return new ApiError('internal_error', 'Unexpected server error', { cause: error });
}
