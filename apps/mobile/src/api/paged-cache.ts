import type { Page } from '@riffcue/contracts';
import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';
import type { PagedData } from './usePagedQuery';

function updatePages<Item>(
  queryKey: QueryKey,
  getPages: (pages: Page<Item>[]) => Page<Item>[],
): void {
  const query = queryClient.getQueryCache().find<PagedData<Item>>({ queryKey });
  const data = query?.state.data;
  // Unlike setQueryData, setState leaves a stale query stale.
  if (data) query.setState({ data: { ...data, pages: getPages(data.pages) } });
}

/** Replaces each item of a cached list with the result of updateItem, where null removes it. */
export function updatePagedItems<Item>(
  queryKey: QueryKey,
  updateItem: (item: Item) => Item | null,
): void {
  updatePages<Item>(queryKey, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.flatMap((item) => updateItem(item) ?? []) })),
  );
}

/** Puts item first in a cached list that does not hold its id yet. */
export function prependPagedItem<Item extends { id: string }>(
  queryKey: QueryKey,
  item: Item,
): void {
  updatePages<Item>(queryKey, (pages) => {
    if (pages.some((page) => page.items.some(({ id }) => id === item.id))) return pages;
    return pages.map((page, index) =>
      index === 0 ? { ...page, items: [item, ...page.items] } : page,
    );
  });
}
