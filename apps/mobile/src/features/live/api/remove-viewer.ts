import type { UserSummary } from '@riffcue/contracts';

import { callApi, getErrorMessage, invalidateEndpoints } from '@/api';
import { confirmAction, showToast } from '@/components/ui';

export async function confirmViewerRemoval(
  sessionId: string,
  { id, handle }: Pick<UserSummary, 'id' | 'handle'>,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Remove @${handle}?`,
    message: 'Their messages disappear, and they can’t come back to this jam.',
    confirmLabel: 'Remove viewer',
  });
  if (!isConfirmed) return;
  try {
    await callApi('removeLiveViewer', { params: { id: sessionId, userId: id } });
    showToast(`Removed @${handle}`);
    await invalidateEndpoints('listLiveViewers');
  } catch (error) {
    showToast(getErrorMessage(error), 'error');
  }
}
