import {
  callApi,
  getAuthToken,
  getErrorMessage,
  getIsOnline,
  hasErrorCode,
  isTransientError,
  subscribeToConnectivity,
} from '@/api';
import { showToast } from '@/components/ui';
import { registerAccountData } from '@/features/session';
import { formatQuantity } from '@/lib/locale-format';

import {
  applyToggle,
  recordSyncedToggle,
  toggleHandlers,
  watchFetchedData,
} from './toggle-handlers';
import { getPendingToggles, mergeToggle, setPendingToggles, type Toggle } from './toggle-store';

const RETRY_INTERVAL_MS = 10_000;

const ENDPOINT_NAMES = {
  like: { active: 'likePost', inactive: 'unlikePost' },
  save: { active: 'savePost', inactive: 'unsavePost' },
  follow: { active: 'followUser', inactive: 'unfollowUser' },
} as const;

let isFlushing = false;

registerAccountData({
  describeUnsaved() {
    const toggleCount = getPendingToggles().length;
    return toggleCount > 0 ? formatQuantity(toggleCount, 'unsent change') : null;
  },
  clear: () => setPendingToggles([]),
});

/** Returns false when a newer toggle or a sign-out has already removed toggle. */
function dequeueToggle(toggle: Toggle): boolean {
  const toggles = getPendingToggles();
  setPendingToggles(toggles.filter((other) => other !== toggle));
  return toggles.includes(toggle);
}

async function sendToggle(toggle: Toggle): Promise<void> {
  const { kind, targetId, isActive } = toggle;
  const handler = toggleHandlers[kind];
  try {
    await callApi(ENDPOINT_NAMES[kind][isActive ? 'active' : 'inactive'], {
      params: { id: targetId },
    });
  } catch (error) {
    const isRetryable = isTransientError(error) || hasErrorCode(error, 'unauthenticated');
    if (isRetryable || !dequeueToggle(toggle)) return;
    applyToggle({ ...toggle, isActive: !isActive });
    if (handler?.onTargetMissing && hasErrorCode(error, 'not_found'))
      handler.onTargetMissing(targetId);
    else showToast(getErrorMessage(error), 'error');
    return;
  }
  if (!dequeueToggle(toggle)) return;
  recordSyncedToggle(toggle);
  handler?.onSynced?.(targetId);
}

/** Tries each pending toggle once. One request at a time keeps a target's states in order. */
async function flushQueue(): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  const attemptedToggles = new Set<Toggle>();
  try {
    while (getIsOnline() && getAuthToken()) {
      const toggle = getPendingToggles().find((candidate) => !attemptedToggles.has(candidate));
      if (!toggle) break;
      attemptedToggles.add(toggle);
      await sendToggle(toggle);
    }
  } finally {
    isFlushing = false;
  }
}

/** Shows toggle at once, and sends it as soon as the server is reachable. */
export function queueToggle(toggle: Toggle): void {
  setPendingToggles(mergeToggle(getPendingToggles(), toggle));
  applyToggle(toggle);
  void flushQueue();
}

/** Replays stored toggles and retries failed ones. Returns a function that stops this. */
export function startToggleQueue(): () => void {
  const stopWatching = watchFetchedData();
  const unsubscribe = subscribeToConnectivity(() => void flushQueue());
  const retryTimer = setInterval(() => void flushQueue(), RETRY_INTERVAL_MS);
  void flushQueue();
  return () => {
    stopWatching();
    unsubscribe();
    clearInterval(retryTimer);
  };
}
