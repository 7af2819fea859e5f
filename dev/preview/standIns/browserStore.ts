import type { Keystore } from '@services/keystore';

export function browserStore(keyPrefix: string): Keystore {
  return {
    get: async (key) => localStorage.getItem(`${keyPrefix}/${key}`),
    set: async (key, value) => localStorage.setItem(`${keyPrefix}/${key}`, value),
    remove: async (key) => localStorage.removeItem(`${keyPrefix}/${key}`),
    async clear() {
      Object.keys(localStorage)
        .filter((key) => key.startsWith(`${keyPrefix}/`))
        .forEach((key) => localStorage.removeItem(key));
    },
  };
}
