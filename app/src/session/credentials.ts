import type { Facility, NewSession, User } from '@lahira/domain';
import type { KeyValueStore } from '@services/keyValueStore';

/** The tokens, the user and the facility: enough to open the app offline. */
export interface Credentials extends NewSession {
  email: string;
}

/** The credentials of someone who has a facility. */
export interface SignIn extends Credentials {
  user: User;
  facility: Facility;
}

const SIGNED_OUT_KEY = 'signedOut';

export function isSignIn(credentials?: Credentials): credentials is SignIn {
  return Boolean(credentials?.user && credentials.facility);
}

export function withoutSessions<Each extends Credentials>(
  all: Each[],
  others: Credentials[],
): Each[] {
  const tokens = others.map(({ refreshToken }) => refreshToken);
  return all.filter(({ refreshToken }) => !tokens.includes(refreshToken));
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
