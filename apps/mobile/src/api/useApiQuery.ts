import type { EndpointName } from '@riffcue/contracts';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { type ApiArguments, type ApiResponse, sendRequest } from './client';
import { getQueryKey } from './query-client';

type QueryOptions<Response> = Omit<UseQueryOptions<Response>, 'queryKey' | 'queryFn'>;

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  ...[input, options]: ApiArguments<Name, QueryOptions<ApiResponse<Name>>>
): UseQueryResult<ApiResponse<Name>> {
  return useQuery({
    queryKey: getQueryKey(name, input),
    queryFn: ({ signal }) => sendRequest<ApiResponse<Name>>(name, input, { signal }),
    ...options,
  });
}
