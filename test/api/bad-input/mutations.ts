import { encodeCursor } from '../../../apps/server/src/infra/paging';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

export const BAD_TEXTS = [
  '',
  'a\0b',
  '\ud800',
  "'\\%_:*&|!(",
  '9'.repeat(30),
  '\ufdfa'.repeat(30),
  'x'.repeat(6000),
  NIL_ID,
];
export const BAD_VALUES = [
  ...BAD_TEXTS,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  [],
  [null],
  { toString: 1 },
];

const BAD_TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2027-01-01T00:00:00+23:59',
  `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
];

/** Yields each copy of value in which one node, at any depth, is one of replacements. */
export function* generateMutations(
  value: unknown,
  replacements: unknown[] = BAD_VALUES,
): Generator {
  yield* replacements;
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    for (const mutatedChild of generateMutations(child, replacements)) {
      yield Array.isArray(value)
        ? value.with(Number(key), mutatedChild)
        : { ...value, [key]: mutatedChild };
    }
  }
}

/** Has the fields of every JSON cursor, so that each list parses all but the mutated one. */
const VALID_CURSOR = {
  id: NIL_ID,
  createdAt: '2027-01-01T00:00:00Z',
  rank: 0,
  sortKey: 'abc',
};

const BAD_JSON_CURSORS = [
  ...generateMutations(VALID_CURSOR, [
    'a\0b',
    '\ud800',
    NIL_ID,
    null,
    -1,
    2 ** 31 - 1,
    2 ** 53 - 1,
  ]),
  ...BAD_TIMESTAMPS.map((createdAt) => ({ ...VALID_CURSOR, createdAt })),
].map(encodeCursor);

/** Discover's binary layout: a 3-byte offset, a 16-byte id, and 16 bytes for each post id. */
const BAD_BINARY_CURSORS = [19, 20, 35].flatMap((sizeBytes) =>
  [0x00, 0x7f, 0xff].map((byte) => Buffer.alloc(sizeBytes, byte).toString('base64url')),
);

export const BAD_CURSORS = [...BAD_JSON_CURSORS, ...BAD_BINARY_CURSORS];
