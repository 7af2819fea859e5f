import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppServices } from '@clock/withTrueTime';
import type { ErrorLog } from '@errors/createErrorLog';
import type { MembershipEnd } from '@session/createSenders';
import type { Workplaces } from '@session/createWorkplaces';
import { isSignIn, withoutSessions, type Credentials, type SignIn } from '@session/credentials';
import { findFormerSignIn } from '@session/formerSignIn';
import { openSession, type Session } from '@session/openSession';
import type { Workplace } from '@session/openWorkplace';
import { afterSignOut, sessionsIn, storeRoster, type Roster } from '@session/roster';
import { withSyncedDetails } from '@session/withSyncedDetails';
import type { LockState } from './createLockStore';
import type { PreferenceState } from './createPreferenceStore';

export interface RosterState extends Roster {
  /** Set once the person in front also has a facility. */
  session?: Session;
  /** Those that no screen shows. They sync all the same, and ring if someone is signed in there. */
  otherWorkplaces: Workplace[];
  /** Set if the last sign-in to go went because her membership ended. */
  membershipEnd?: MembershipEnd;
  /** Whose it was, until someone who is still signed in has read the notice. */
  endedSignIn?: SignIn;
  /** Set while she has no facility, if the phone still holds the records of her last one. */
  formerSignIn?: SignIn;
}

interface Parts {
  services: AppServices;
  errorLog: ErrorLog;
  workplaces: Workplaces;
  lock: StoreApi<LockState>;
  preferences: StoreApi<PreferenceState>;
  revoke(credentials: Credentials): void;
  get(): RosterState;
  set(state: Partial<RosterState>): void;
}

/** Keeps the keystore, the workplaces and the screens in step with the roster. Make one call at a time. */
export function createRosterKeeper(parts: Parts) {
  const { services, errorLog, workplaces, lock, preferences, revoke, get, set } = parts;
  const { keystore, files } = services;
  const logFailedWipe = (error: unknown) => errorLog.record('wipe', error);

  function otherWorkplacesOf({ credentials, signIns }: Roster): Workplace[] {
    const others = workplaces.all().filter(({ facility, isInUse }) => {
      const { id } = facility.getState();
      const isClosing = isInUse && !signIns.some((signIn) => signIn.facility.id === id);
      return id !== credentials?.facility?.id && !isClosing;
    });
    return shallow(others, get().otherWorkplaces) ? get().otherWorkplaces : others;
  }

  /** What was left must be sent even if erasing the rest fails. */
  const tidy = () =>
    workplaces
      .tidy(get().signIns)
      .finally(() => set({ otherWorkplaces: otherWorkplacesOf(get()) }));

  async function show(roster: Roster): Promise<void> {
    const { credentials, signIns } = roster;
    const session = isSignIn(credentials)
      ? openSession(await workplaces.open(credentials.facility, signIns), credentials)
      : undefined;
    set({
      credentials,
      signIns,
      session,
      otherWorkplaces: otherWorkplacesOf(roster),
      formerSignIn: undefined,
    });
    for (const { facility } of signIns.filter(
      (each) => each.facility.id !== credentials?.facility?.id,
    )) {
      await workplaces
        .open(facility, signIns)
        .catch((error: unknown) => errorLog.record('start-up', error));
    }
  }

  async function store(next: Roster): Promise<void> {
    const { credentials } = get();
    const leaving = withoutSessions(sessionsIn(get()), sessionsIn(next));
    const isNextPerson =
      next.credentials !== undefined && next.credentials.email !== credentials?.email;
    if (isNextPerson && !preferences.getState().remindersOn) {
      await preferences.getState().change({ remindersOn: true });
    }
    for (const signIn of leaving.filter(isSignIn)) {
      await workplaces.addSignedOut(signIn);
    }
    await storeRoster(keystore, next);
    leaving.filter((each) => !isSignIn(each)).forEach(revoke);
    for (const { email } of leaving) {
      if (!sessionsIn(next).some((staying) => staying.email === email)) {
        await lock.getState().removePin(email);
      }
    }
  }

  async function open(roster: Roster): Promise<void> {
    await show(roster);
    await tidy().catch(logFailedWipe);
    if (roster.credentials && !get().session) {
      set({ formerSignIn: await findFormerSignIn(keystore, workplaces.all(), roster) });
    }
  }

  async function change(next: Roster): Promise<void> {
    if (get().session) {
      await files.clear().catch(logFailedWipe);
    }
    await store(next);
    await open(next);
  }

  async function signOut(leaving: Credentials[]): Promise<void> {
    const next = afterSignOut(get(), leaving);
    await store(next);
    if (next.credentials && next.credentials.email !== get().credentials?.email) {
      lock.getState().lock();
    }
    // The screens go first, so that nothing is saved while the records are erased.
    await show(next);
    if (!next.credentials) {
      lock.getState().unlock();
    }
    await tidy();
    await files.clear();
    const ended = leaving.filter(isSignIn).find(workplaces.membershipEndOf);
    set({
      membershipEnd: ended ? workplaces.membershipEndOf(ended) : undefined,
      endedSignIn: next.credentials ? ended : undefined,
    });
  }

  async function afterSync(): Promise<void> {
    const { credentials, signIns: before } = get();
    const ended = before.filter(workplaces.membershipEndOf);
    if (ended.length > 0) {
      return signOut(ended);
    }
    await tidy();
    const signIns = await Promise.all(
      before.map((each) => withSyncedDetails(each, workplaces.all())),
    );
    if (JSON.stringify(signIns) !== JSON.stringify(before)) {
      await storeRoster(keystore, { credentials, signIns });
      set({ signIns });
    }
  }

  return { open, change, signOut, afterSync };
}
