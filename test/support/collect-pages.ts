import type { Page } from '@riffcue/contracts';

/** Returns the items of all pages. afterPage runs between two requests. */
export async function collectPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  afterPage?: (items: Item[]) => Promise<unknown>,
) {
  let page = await fetchPage(undefined);
  const items = [...page.items];
  while (page.nextCursor) {
    await afterPage?.(page.items);
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

export function listIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}
