import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Image } from 'expo-image';

import { hasErrorCode, queryClient } from '@/api';
import { registerAccountData } from '@/features/session';

import { serializeCacheSnapshot } from './cache-snapshot';
import { useToggleStore } from './toggle-store';

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'riffcue.query-cache',
  serialize: serializeCacheSnapshot,
});

const PERSIST_OPTIONS: PersistQueryClientOptions = {
  queryClient,
  persister,
  maxAge: Infinity,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined && !hasErrorCode(state.error, 'not_found'),
  },
};

registerAccountData({
  async clear() {
    // The empty snapshot replaces one that may be waiting in the persister's throttle.
    void persister.persistClient({
      timestamp: 0,
      buster: '',
      clientState: { queries: [], mutations: [] },
    });
    await Promise.all([persister.removeClient(), Image.clearDiskCache()]);
  },
});

/** Loads the stored queries and the toggle queue. */
export async function restoreOfflineData(): Promise<void> {
  await useToggleStore.persist.rehydrate();
  await persistQueryClientRestore(PERSIST_OPTIONS);
}

/** Stores the query cache whenever it changes. Returns a function that stops this. */
export function startCachePersistence(): () => void {
  return persistQueryClientSubscribe(PERSIST_OPTIONS);
}
