import type { KeyValueStore } from './keyValueStore';

/** Encrypted by the platform. `get` rejects with an `UnreadableSecretError`. */
export interface Keystore extends KeyValueStore {
  /** Drops every secret, even under a damaged key. The next one is stored under a new key. */
  clear(): Promise<void>;
}

/** The key is damaged, or the keystore is busy. The phone does not say which. */
export class UnreadableSecretError extends Error {
  constructor(cause?: unknown) {
    super('A secret could not be read.', { cause });
    this.name = 'UnreadableSecretError';
  }
}
