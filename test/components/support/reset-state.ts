import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { queryClient, setIsOnline } from '@/api';
import { endSession } from '@/features/session';
import { installServices } from '@/services';

import { resetFakeApi } from './fake-api';
import { createFakeServices } from './fake-services';

configure({ asyncUtilTimeout: 20_000 });

// Garbage collection timers would keep the worker process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  installServices(createFakeServices());
  resetFakeApi();
});

afterEach(async () => {
  await cleanupAsync();
  await endSession();
  await AsyncStorage.clear();
  setIsOnline(true);
});
