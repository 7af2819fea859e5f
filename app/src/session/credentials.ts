import type { VerifyReply } from '@lahira/domain';
import type { KeyValueStore } from '@services/keyValueStore';

/** The tokens, the user and the facility: enough to open the app offline. */
export interface Credentials extends VerifyReply {
  email: string;
}

const KEY = 'credentials';

export async function readCredentials(keystore: KeyValueStore): Promise<Credentials | undefined> {
  const stored = await keystore.get(KEY);
  return stored ? JSON.parse(stored) : undefined;
}

export function storeCredentials(keystore: KeyValueStore, credentials: Credentials): Promise<void> {
  return keystore.set(KEY, JSON.stringify(credentials));
}

export function removeCredentials(keystore: KeyValueStore): Promise<void> {
  return keystore.remove(KEY);
}
