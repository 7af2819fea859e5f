import type { KeyValueStore } from '@services/keyValueStore';

export function browserStore(keyPrefix: string): KeyValueStore {
  return {
    get: async (key) => localStorage.getItem(`${keyPrefix}/${key}`),
    set: async (key, value) => localStorage.setItem(`${keyPrefix}/${key}`, value),
    remove: async (key) => localStorage.removeItem(`${keyPrefix}/${key}`),
  };
}
