import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildTimePage,
  decodeTimeCursor,
  encodeCursor,
  PAGE_QUERY_LIMIT,
  PAGE_SIZE,
} from './paging';

const timeCursorArbitrary = fc.record({
  id: fc.uuid(),
  createdAt: fc
    .date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true })
    .map((date) => date.toISOString().replace('Z', '123+05:30')),
});

it('returns the last item as nextCursor when more rows follow', () => {
  const rowsArbitrary = fc.array(timeCursorArbitrary, {
    minLength: PAGE_SIZE - 1,
    maxLength: PAGE_QUERY_LIMIT,
  });
  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const { items, nextCursor } = buildTimePage(rows);
      expect(items).toEqual(rows.slice(0, PAGE_SIZE));
      expect(nextCursor && decodeTimeCursor(nextCursor)).toEqual(
        rows.length > PAGE_SIZE ? items.at(-1) : null,
      );
    }),
    { seed: 1 },
  );
});

it('rejects arbitrary text and JSON as a time cursor', () => {
  const cursorArbitrary = fc.oneof(fc.string({ minLength: 1 }), fc.jsonValue().map(encodeCursor));
  fc.assert(
    fc.property(cursorArbitrary, (cursor) => {
      expect(() => decodeTimeCursor(cursor)).toThrow('Invalid fields: cursor');
    }),
    { seed: 1 },
  );
});
