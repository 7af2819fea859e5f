import { SIGN_IN_CODE_LIFETIME } from '@lahira/domain';
import type { KeyValueStore } from '@services/keyValueStore';

/** Stored, because Android may end the app while she reads her mail. */
export interface AwaitedCode {
  email: string;
  askedAt: number;
  /** The server has said that the mail left. */
  isSent: boolean;
}

const KEY = 'awaitedCode';

/** Undefined once the code has expired. */
export async function readAwaitedCode(
  keystore: KeyValueStore,
  now: number,
): Promise<AwaitedCode | undefined> {
  const stored = await keystore.get(KEY);
  if (!stored) {
    return undefined;
  }
  const awaited: AwaitedCode = JSON.parse(stored);
  return now - awaited.askedAt < SIGN_IN_CODE_LIFETIME ? awaited : undefined;
}

export function storeAwaitedCode(
  keystore: KeyValueStore,
  awaited: AwaitedCode | undefined,
): Promise<void> {
  return awaited ? keystore.set(KEY, JSON.stringify(awaited)) : keystore.remove(KEY);
}
