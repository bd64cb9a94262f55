/** Returns the SQLSTATE or system error code of error, or an empty string. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
