import { createCursorError } from '../../infra/paging';

const OFFSET_BYTE_COUNT = 3;
const UUID_BYTE_COUNT = 16;

/** Ids are decoded without hyphens, a form that PostgreSQL accepts. */
export interface DiscoverCursor {
  snapshotId: string;
  /** The number of snapshot entries before the page. */
  offset: number;
  /** The posts of the first page, which seed the snapshot. Empty in the cursors of later pages. */
  seedPostIds: string[];
}

/** Binary, because a page of ids as JSON would exceed the contract's cursor length. */
export function encodeDiscoverCursor({ snapshotId, offset, seedPostIds }: DiscoverCursor): string {
  const offsetBytes = Buffer.alloc(OFFSET_BYTE_COUNT);
  offsetBytes.writeUIntBE(offset, 0, OFFSET_BYTE_COUNT);
  const idBytes = Buffer.from([snapshotId, ...seedPostIds].join('').replaceAll('-', ''), 'hex');
  return Buffer.concat([offsetBytes, idBytes]).toString('base64url');
}

export function decodeDiscoverCursor(cursor: string): DiscoverCursor {
  const bytes = Buffer.from(cursor, 'base64url');
  const [snapshotId, ...seedPostIds] =
    bytes.toString('hex', OFFSET_BYTE_COUNT).match(/.{32}/g) ?? [];
  if (!snapshotId || bytes.length % UUID_BYTE_COUNT !== OFFSET_BYTE_COUNT) {
    throw createCursorError();
  }
  return { snapshotId, offset: bytes.readUIntBE(0, OFFSET_BYTE_COUNT), seedPostIds };
}
