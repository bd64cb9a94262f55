import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { queryClient, setIsOnline } from '@/api';
import { endSession } from '@/features/session';
import { installServices } from '@/services';

import { resetFakeApi } from './fake-api';
import { createFakeServices } from './fake-services';

configure({ asyncUtilTimeout: 20_000 });

// A real timer would update state outside `act`, depend on the machine's load and outlive its test.
// `findBy` and `waitFor` advance the fake ones.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ queries: { ...queries, retryDelay: 0 }, mutations });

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
