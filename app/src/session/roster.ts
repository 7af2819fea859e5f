import { compact } from '@lahira/domain';
import type { KeyValueStore } from '@services/keyValueStore';
import { isSignIn, withoutSessions, type Credentials, type SignIn } from './credentials';

/** Who is signed in on the phone. */
export interface Roster {
  /** Of the person in front. Set once her sign-in code is verified. */
  credentials?: Credentials;
  /** One for each person at each of her workplaces, the latest in front first. */
  signIns: SignIn[];
}

type HasPin = (email: string) => boolean;

const IN_FRONT_KEY = 'credentials';
const SIGN_INS_KEY = 'signedIn';

export async function readRoster(keystore: KeyValueStore): Promise<Roster> {
  const inFront = await keystore.get(IN_FRONT_KEY);
  if (!inFront) {
    return { credentials: undefined, signIns: [] };
  }
  const credentials: Credentials = JSON.parse(inFront);
  const signIns: SignIn[] = JSON.parse((await keystore.get(SIGN_INS_KEY)) ?? '[]');
  // Version 1 stored no list.
  const unlisted = withoutSessions([credentials], signIns).filter(isSignIn);
  return { credentials, signIns: [...unlisted, ...signIns] };
}

export async function storeRoster(
  keystore: KeyValueStore,
  { credentials, signIns }: Roster,
): Promise<void> {
  if (credentials) {
    await keystore.set(SIGN_INS_KEY, JSON.stringify(signIns));
    await keystore.set(IN_FRONT_KEY, JSON.stringify(credentials));
  } else {
    await keystore.remove(SIGN_INS_KEY);
    await keystore.remove(IN_FRONT_KEY);
  }
}

/** Also the session of someone who has no facility yet. */
export function sessionsIn({ credentials, signIns }: Roster): Credentials[] {
  return [...withoutSessions(compact([credentials]), signIns), ...signIns];
}

/** Her sign-ins, one for each of her workplaces. */
export function ownSignInsIn({ credentials, signIns }: Roster): SignIn[] {
  return signIns.filter(({ email }) => email === credentials?.email);
}

export function isShared({ credentials, signIns }: Roster): boolean {
  return signIns.some(({ email }) => email !== credentials?.email);
}

/** One sign-in for each person: at the facility in front, if she works there. */
export function peopleIn({ credentials, signIns }: Roster): SignIn[] {
  const here = signIns.filter(({ facility }) => facility.id === credentials?.facility?.id);
  return [...here, ...signIns].filter(
    (signIn, index, all) => all.findIndex(({ email }) => email === signIn.email) === index,
  );
}

/** Anyone else who has no PIN is signed out, since nobody could change back to her. */
export function withInFront({ signIns }: Roster, credentials: Credentials, hasPin: HasPin): Roster {
  const staying = signIns.filter(({ email, facility }) =>
    email === credentials.email ? facility.id !== credentials.facility?.id : hasPin(email),
  );
  return { credentials, signIns: [credentials, ...staying].filter(isSignIn) };
}

/** If the one in front goes, her other workplace follows, or else a colleague. */
export function afterSignOut(roster: Roster, leaving: Credentials[]): Roster {
  const { credentials } = roster;
  const rest = { credentials, signIns: withoutSessions(roster.signIns, leaving) };
  const [staysInFront] = withoutSessions(compact([credentials]), leaving);
  return { ...rest, credentials: staysInFront ?? ownSignInsIn(rest)[0] ?? peopleIn(rest)[0] };
}

/**
 * The sessions from one sign-in code replace her earlier ones. A phone that already serves one of her
 * facilities gets no other unless she is adding one, so her own practice stays off a ward's phone.
 */
export function afterSignIn(
  roster: Roster,
  main: Credentials,
  others: Credentials[],
  hasPin: HasPin,
): Roster {
  const memberships = [main, ...others].filter(isSignIn);
  const isAmong = (signIns: SignIn[], { facility }: SignIn) =>
    signIns.some((signIn) => signIn.facility.id === facility.id);

  function keeping(kept: SignIn[], inFront: Credentials): Roster {
    const colleagues = roster.signIns.filter(({ email }) => email !== main.email);
    return withInFront({ signIns: [...kept, ...colleagues] }, inFront, hasPin);
  }

  if (!isSignIn(main)) {
    const joinedElsewhere = memberships.find((each) => !isAmong(ownSignInsIn(roster), each));
    return keeping(memberships, joinedElsewhere ?? main);
  }
  const served = memberships.filter((each) => isAmong(roster.signIns, each));
  const inFront =
    served.find(({ facility }) => facility.id === roster.credentials?.facility?.id) ?? served[0];
  return inFront ? keeping(served, inFront) : keeping(memberships, main);
}
