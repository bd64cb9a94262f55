import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_google_token: 401,
  forbidden: 403,
  profile_required: 403,
  account_suspended: 403,
  removed_from_live: 403,
  not_found: 404,
  email_in_use: 409,
  handle_taken: 409,
  invalid_state: 409,
  too_many_uploads: 409,
  live_ended: 409,
  payload_too_large: 413,
  validation_failed: 422,
  invalid_reset_code: 422,
  rate_limited: 429,
  chat_too_fast: 429,
  internal_error: 500,
  service_unavailable: 503,
  live_at_capacity: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.custom<ErrorCode>((code) => Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, String(code))),
    /** For programmers. The app derives the user's text from `code`. */
    message: z.string(),
    /** User-facing messages keyed by the name of the top-level input field. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** What the acknowledgement callback of a socket event receives. */
export type SocketResult<Data = null> = { data: Data } | ErrorResponse;
