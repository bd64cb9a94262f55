import type { EndpointName } from '@riffcue/contracts';
import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { type ApiInput, type ApiResponse, sendRequest } from './client';

/** Returns a mutation whose variables are the endpoint's input. */
export function useApiMutation<Name extends EndpointName>(
  name: Name,
  options?: Omit<UseMutationOptions<ApiResponse<Name>, Error, ApiInput<Name>>, 'mutationFn'>,
): UseMutationResult<ApiResponse<Name>, Error, ApiInput<Name>> {
  return useMutation({
    mutationFn: (input) => sendRequest<ApiResponse<Name>>(name, input),
    ...options,
  });
}
