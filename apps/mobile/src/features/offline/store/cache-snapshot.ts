import type { EndpointName, Page } from '@riffcue/contracts';
import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import type { PagedData } from '@/api';

type DehydratedQuery = DehydratedState['queries'][number];

/** Leaves room under 1 MB for the envelope. Android cannot read back a value past about 2 MB. */
const MAX_SNAPSHOT_SIZE_BYTES = 990_000;
const MAX_LIST_SIZE_BYTES = 200_000;

/** Stored first, so that visited profiles and posts never displace them. */
const PRIMARY_ENDPOINT_NAMES: EndpointName[] = [
  'listFollowingFeed',
  'listDiscoverFeed',
  'listSavedPosts',
  'getUser',
  'getUnreadCount',
  'getNotificationSettings',
];
const SECONDARY_ENDPOINT_NAMES: EndpointName[] = ['listUserPosts', 'getPost', 'listNotifications'];

function getSizeBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length + ','.length;
}

function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Returns the leading items of data that fit MAX_LIST_SIZE_BYTES. */
function truncateList(data: PagedData<unknown>): PagedData<unknown> {
  const pages: Page<unknown>[] = [];
  let remainingBytes = MAX_LIST_SIZE_BYTES;
  for (const page of data.pages) {
    const overflowIndex = page.items.findIndex((item) => {
      remainingBytes -= getSizeBytes(item);
      return remainingBytes < 0;
    });
    if (overflowIndex !== -1) {
      // The page's cursor would skip the dropped items.
      pages.push({ items: page.items.slice(0, overflowIndex), nextCursor: null });
      break;
    }
    pages.push(page);
  }
  return { pages, pageParams: data.pageParams.slice(0, pages.length) };
}

/** Returns query as a stale success, whatever became of its last fetch. */
function prepareQuery({ state, ...query }: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...state,
      data: isPagedData(state.data) ? truncateList(state.data) : state.data,
      status: 'success',
      fetchStatus: 'idle',
      isInvalidated: true,
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

function selectQueries(queries: DehydratedQuery[], names: EndpointName[]): DehydratedQuery[] {
  return queries
    .filter(({ queryKey }) => names.some((name) => name === queryKey[0]))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

/** Returns the JSON of the queries that are most useful offline, in less than 1 MB. */
export function serializeCacheSnapshot(client: PersistedClient): string {
  const candidates = [PRIMARY_ENDPOINT_NAMES, SECONDARY_ENDPOINT_NAMES].flatMap((names) =>
    selectQueries(client.clientState.queries, names),
  );
  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_SNAPSHOT_SIZE_BYTES;
  for (const candidate of candidates) {
    const query = prepareQuery(candidate);
    remainingBytes -= getSizeBytes(query);
    if (remainingBytes < 0) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
