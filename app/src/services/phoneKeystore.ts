import { UnreadableSecretError, type Keystore } from './keystore';
import NativeKeystore from './specs/NativeKeystore';

export const phoneKeystore: Keystore = {
  async get(key) {
    try {
      // Objective-C's nil arrives as undefined.
      return (await NativeKeystore.getSecret(key)) ?? null;
    } catch (cause) {
      throw new UnreadableSecretError(cause);
    }
  },
  set: (key, value) => NativeKeystore.setSecret(key, value),
  remove: (key) => NativeKeystore.removeSecret(key),
  clear: () => NativeKeystore.clearSecrets(),
};
