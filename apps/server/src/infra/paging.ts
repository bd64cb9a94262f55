import { idSchema, type Page } from '@riffcue/contracts';
import { z } from 'zod';

import { type ApiError, createValidationError } from './api-error';

export const PAGE_SIZE = 20;
/** The extra row tells buildPage that another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** PostgreSQL rejects year 0, offsets past 15:59 and long fractions, which ISO 8601 allows. */
const cursorTimestampSchema = z.iso
  .datetime({ offset: true })
  .regex(/^[1-9].{18}(\.\d{1,6})?(Z|[+-](0\d|1[0-5]):\d\d)$/);

const timeCursorSchema = z.object({ createdAt: cursorTimestampSchema, id: idSchema });
export type TimeCursor = z.infer<typeof timeCursorSchema>;

const FIRST_PAGE_CURSOR: TimeCursor = {
  createdAt: 'infinity',
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

export function createCursorError(): ApiError {
  return createValidationError({ cursor: 'Refresh the list and try again' });
}

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(
  cursor: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createCursorError();
  }
}

/** Returns the exclusive upper bound of a newest-first page, also for the first page. */
export function decodeTimeCursor(cursor: string | undefined): TimeCursor {
  return decodeCursor(cursor, timeCursorSchema) ?? FIRST_PAGE_CURSOR;
}

/** Builds a page from rows that were queried with PAGE_QUERY_LIMIT. */
export function buildPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  getCursorValue: (row: Row) => unknown,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => toItem(row)),
    nextCursor: lastRow === undefined ? null : encodeCursor(getCursorValue(lastRow)),
  };
}

/** Builds a page of ids from rows that are their own cursors. */
export function buildIdPage(rows: TimeCursor[]): Page<string> {
  return buildPage(
    rows,
    (row) => row.id,
    (row) => row,
  );
}

/** Builds a page of rows that are sorted by createdAt and id, newest first. */
export function buildTimePage<Row extends TimeCursor>(rows: Row[]): Page<Row> {
  return buildPage(
    rows,
    (row) => row,
    ({ createdAt, id }) => ({ createdAt, id }),
  );
}
