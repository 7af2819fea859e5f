import type { KeyValueStore } from '@services/keyValueStore';

export function browserStore(place: string): KeyValueStore {
  return {
    get: async (key) => localStorage.getItem(`${place}/${key}`),
    set: async (key, value) => localStorage.setItem(`${place}/${key}`, value),
    remove: async (key) => localStorage.removeItem(`${place}/${key}`),
  };
}
