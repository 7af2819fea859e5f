import type { KeyValueStore } from './keyValueStore';
import NativeKeystore from './specs/NativeKeystore';

export const phoneKeystore: KeyValueStore = {
  // Objective-C's nil arrives as undefined.
  get: async (key) => (await NativeKeystore.getSecret(key)) ?? null,
  set: (key, value) => NativeKeystore.setSecret(key, value),
  remove: (key) => NativeKeystore.removeSecret(key),
};
