import pg from 'pg';

import { getErrorCode } from '../error-code';

/** Connection faults, rollbacks, exhausted resources, shutdowns, and a closed or read-only database. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|58|55000|55P03|25006)/;
/** pg and pg-pool raise these errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* not queryable)/;

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    error.constraint === constraintName
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getErrorCode(error) === '23503';
}

export function isDeadlock(error: unknown): boolean {
  return getErrorCode(error) === '40P01';
}

export function isMissingDatabase(error: unknown): boolean {
  return getErrorCode(error) === '3D000';
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === '42501';
}

export function isAuthorizationFailure(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && getErrorCode(error).startsWith('28');
}

export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return TRANSIENT_SQLSTATE_PATTERN.test(getErrorCode(error));
  if (!(error instanceof Error)) return false;
  const isConnectFailure = 'syscall' in error && error.syscall === 'connect';
  return isConnectFailure || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
