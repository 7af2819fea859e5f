import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppServices } from '@clock/withTrueTime';
import type { ErrorLog } from '@errors/createErrorLog';
import { adoptVersion1 } from '@session/carryOverVersion1';
import { createVersion1Leftovers } from '@session/createVersion1Leftovers';
import type { Workplaces } from '@session/createWorkplaces';
import { isSignIn, withoutSessions, type Credentials } from '@session/credentials';
import { findFormerSignIn } from '@session/formerSignIn';
import { openSession } from '@session/openSession';
import { databaseNameOf, type Workplace } from '@session/openWorkplace';
import { afterSignOut, sessionsIn, storeRoster, type Roster } from '@session/roster';
import { withSyncedDetails } from '@session/withSyncedDetails';
import type { RosterState } from './authState';
import type { LockState } from './createLockStore';
import type { PreferenceState } from './createPreferenceStore';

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
  const { keystore, files, databases } = services;
  const version1Leftovers = createVersion1Leftovers(services);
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
    const elsewhere = signIns.filter(({ facility }) => facility.id !== credentials?.facility?.id);
    for (const { facility } of elsewhere) {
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

  async function start(stored: Roster): Promise<void> {
    const { credentials } = stored;
    if (isSignIn(credentials)) {
      await adoptVersion1(databases, credentials.user.id, databaseNameOf(credentials.facility.id));
    }
    await open(stored);
    await version1Leftovers.eraseRecords().catch(logFailedWipe);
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
    await tidy().finally(() => files.clear());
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
    await version1Leftovers.sendThrough(workplaces.all());
    const signIns = await Promise.all(
      before.map((each) => withSyncedDetails(each, workplaces.all())),
    );
    if (JSON.stringify(signIns) !== JSON.stringify(before)) {
      await storeRoster(keystore, { credentials, signIns });
      set({ signIns });
    }
  }

  return { start, change, signOut, afterSync };
}
