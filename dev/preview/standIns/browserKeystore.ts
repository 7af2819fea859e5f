import { UnreadableSecretError, type Keystore } from '@services/keystore';
import { browserStore } from './browserStore';

/** Once damaged, it cannot be read until it is cleared. */
export function browserKeystore(keyPrefix: string): Keystore & { damage(): Promise<void> } {
  const store = browserStore(keyPrefix);
  return {
    ...store,
    async get(key) {
      if (await store.get('isDamaged')) {
        throw new UnreadableSecretError();
      }
      return store.get(key);
    },
    damage: () => store.set('isDamaged', 'true'),
  };
}
