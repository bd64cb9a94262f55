import { handleSchema } from '@riffcue/contracts';

import { useApiQuery } from '@/api';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

/** `unknown` covers an invalid or unchanged handle and a failed check. The server checks on save. */
type HandleStatus = 'unknown' | 'checking' | 'available' | 'taken';

export function useHandleStatus(text: string, currentHandle: string | undefined): HandleStatus {
  const handle = handleSchema.safeParse(text).data;
  const isNewHandle = handle !== undefined && handle !== currentHandle;
  const isSettled = useDebouncedValue(handle) === handle;
  const { data, isLoading } = useApiQuery(
    'checkHandle',
    { query: { handle: handle ?? '' } },
    { enabled: isNewHandle && isSettled, gcTime: 0 },
  );

  if (!isNewHandle) return 'unknown';
  if (data) return data.isAvailable ? 'available' : 'taken';
  return isLoading || !isSettled ? 'checking' : 'unknown';
}
