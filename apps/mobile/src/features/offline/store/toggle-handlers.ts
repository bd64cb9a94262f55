import { queryClient } from '@/api';

import { getPendingToggles, mergeToggle, type Toggle, type ToggleKind } from './toggle-store';

interface ToggleHandler {
  /** Writes the state into the query cache. Must change nothing where it is already so. */
  apply: (targetId: string, isActive: boolean) => void;
  onSynced?: (targetId: string) => void;
  onTargetMissing?: (targetId: string) => void;
}

export const toggleHandlers: Partial<Record<ToggleKind, ToggleHandler>> = {};

/** Confirmed toggles that the response of a fetch in progress may predate. */
let syncedToggles: Toggle[] = [];

export function registerToggleHandler(kind: ToggleKind, handler: ToggleHandler): void {
  toggleHandlers[kind] = handler;
}

export function applyToggle({ kind, targetId, isActive }: Toggle): void {
  toggleHandlers[kind]?.apply(targetId, isActive);
}

export function recordSyncedToggle(toggle: Toggle): void {
  if (queryClient.isFetching() > 0) syncedToggles = mergeToggle(syncedToggles, toggle);
}

function applyAllToggles(): void {
  getPendingToggles().reduce(mergeToggle, syncedToggles).forEach(applyToggle);
}

/** Keeps restored and fetched data from undoing a toggle. Returns a function that stops this. */
export function watchFetchedData(): () => void {
  applyAllToggles();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    if (event.action.type === 'success' && !event.action.manual) applyAllToggles();
    if (syncedToggles.length > 0 && queryClient.isFetching() === 0) syncedToggles = [];
  });
  return () => {
    unsubscribe();
    syncedToggles = [];
  };
}
