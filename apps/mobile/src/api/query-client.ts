import type { EndpointName } from '@riffcue/contracts';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from './api-error';
import type { ApiInput } from './client';

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: GARBAGE_COLLECTION_TIME_MS,
      retry: (retryCount, error) =>
        retryCount < MAX_RETRY_COUNT && hasErrorCode(error, 'network_error', 'service_unavailable'),
    },
    // Offline, a form fails at once and keeps its input instead of submitting later.
    mutations: { networkMode: 'always' },
  },
});

/** Returns the key of a query. As a filter, a partial or absent input matches every superset. */
export function getQueryKey<Name extends EndpointName>(
  name: Name,
  input?: Partial<ApiInput<Name>>,
): QueryKey {
  return [name, input ?? {}];
}

/** Marks every query of the named endpoints as stale and refetches the mounted ones. */
export async function invalidateEndpoints(...names: EndpointName[]): Promise<void> {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
}
