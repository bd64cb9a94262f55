import type { Services } from '@/services';

import { createFakeMediaServices } from './fake-media-services';
import { createFakePushGateway } from '../../../dev/app/fake-push-gateway';

function createFakeSecretStore() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

export function createFakeServices(overrides: Partial<Services> = {}) {
  return {
    apiUrl: 'http://api.invalid',
    contactEmail: 'hello@example.com',
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    googleSignIn: null,
    secretStore: createFakeSecretStore(),
    pushGateway: createFakePushGateway(),
    avatarPicker: { pickAvatar: async () => null },
    videoCache: { clear: async () => undefined },
    ...createFakeMediaServices(),
    ...overrides,
  };
}
