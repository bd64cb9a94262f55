import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { expect, it } from 'vitest';

import { serializeCacheSnapshot } from './cache-snapshot';

const FEED_KEY = ['listFollowingFeed', {}];

function buildList(pageCount: number, caption: string) {
  const pages = Array.from({ length: pageCount }, (_, pageIndex) => ({
    items: Array.from({ length: 20 }, (_, index) => ({ id: pageIndex * 20 + index, caption })),
    nextCursor: `cursor${pageIndex + 1}`,
  }));
  return { pages, pageParams: pages.map((_, pageIndex) => `cursor${pageIndex}`) };
}

function restoreSnapshot(source: QueryClient) {
  const clientState = dehydrate(source, { shouldDehydrateQuery: () => true });
  const json = serializeCacheSnapshot({ timestamp: 1, buster: '', clientState });
  const restored = new QueryClient();
  hydrate(restored, JSON.parse(json).clientState);
  return { restored, sizeBytes: Buffer.byteLength(json) };
}

it('restores a list whose last fetch failed as a stale success, and omits searches', () => {
  const source = new QueryClient();
  source.setQueryData(FEED_KEY, buildList(2, 'riff'));
  source.setQueryData(['searchUsers', {}], buildList(1, ''));
  source
    .getQueryCache()
    .find({ queryKey: FEED_KEY })!
    .setState({ status: 'error', error: new Error('timeout') });

  const { restored } = restoreSnapshot(source);
  expect(restored.getQueryCache().getAll()).toHaveLength(1);
  expect(restored.getQueryState(FEED_KEY)).toMatchObject({
    data: buildList(2, 'riff'),
    status: 'success',
    isInvalidated: true,
    error: null,
  });
});

it('stays under 1 MB of UTF-8 and keeps the start of the feed before newer lists', () => {
  const source = new QueryClient();
  const list = buildList(5, '🎸'.repeat(1500));
  source.setQueryData(FEED_KEY, list, { updatedAt: 1 });
  for (let id = 0; id < 20; id++)
    source.setQueryData(['listUserPosts', { id }], list, { updatedAt: 2 + id });

  const { restored, sizeBytes } = restoreSnapshot(source);
  expect(sizeBytes).toBeLessThan(1_000_000);
  expect(restored.getQueryData(FEED_KEY)).toEqual({
    pages: [list.pages[0], { items: list.pages[1].items.slice(0, 13), nextCursor: null }],
    pageParams: ['cursor0', 'cursor1'],
  });
  expect(restored.getQueryData(['listUserPosts', { id: 19 }])).toBeDefined();
  expect(restored.getQueryData(['listUserPosts', { id: 0 }])).toBeUndefined();
});
