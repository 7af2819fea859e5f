import type { Facility, User, VerifyReply } from '@lahira/domain';
import type { KeyValueStore } from '@services/keyValueStore';

/** The tokens, the user and the facility: enough to open the app offline. */
export interface Credentials extends VerifyReply {
  email: string;
}

/** The credentials of someone who has a facility. */
export interface SignIn extends Credentials {
  user: User;
  facility: Facility;
}

const KEY = 'credentials';
const SIGNED_OUT_KEY = 'signedOut';

export function isSignIn(credentials?: Credentials): credentials is SignIn {
  return Boolean(credentials?.user && credentials.facility);
}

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

/** Members who have signed out, the latest first. Their tokens only send what they left. */
export async function readSignedOut(keystore: KeyValueStore): Promise<SignIn[]> {
  return JSON.parse((await keystore.get(SIGNED_OUT_KEY)) ?? '[]');
}

export function storeSignedOut(keystore: KeyValueStore, signIns: SignIn[]): Promise<void> {
  return signIns.length > 0
    ? keystore.set(SIGNED_OUT_KEY, JSON.stringify(signIns))
    : keystore.remove(SIGNED_OUT_KEY);
}
