import type { SecretStore } from '@/services/secret-store';

export function createBrowserSecretStore(): SecretStore {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  };
}
