export { ApiError, hasErrorCode, isTransientError } from './api-error';
export { getAuthToken, setAuthToken } from './auth-token';
export { type ApiInput, callApi } from './client';
export {
  getIsOnline,
  probeServer,
  setIsOnline,
  subscribeToConnectivity,
  useIsOnline,
} from './connectivity';
export { getErrorMessage } from './error-messages';
export { setFormErrors } from './form-errors';
export { prependPagedItem, updatePagedItems } from './paged-cache';
export { getQueryKey, invalidateEndpoints, queryClient } from './query-client';
export { connectSocket, disconnectSocket, getSocket } from './socket';
export { createSocketPushGateway } from './socket-push-gateway';
export { useApiMutation } from './useApiMutation';
export { useApiQuery } from './useApiQuery';
export { useFormSubmit } from './useFormSubmit';
export { type PagedData, type PagedQuery, usePagedQuery } from './usePagedQuery';
