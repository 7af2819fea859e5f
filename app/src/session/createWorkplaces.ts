import type { Facility } from '@lahira/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@clock/withTrueTime';
import { eraseUnsavedFormsExcept } from '@db/unsavedForms';
import type { ErrorLog } from '@errors/createErrorLog';
import type { ReminderSettings } from '@reminders/reminderSettings';
import type { MembershipEnd } from './createSenders';
import { readSignedOut, storeSignedOut, withoutSessions, type SignIn } from './credentials';
import { eraseLeftovers } from './eraseLeftovers';
import { databaseNameOf, openWorkplace, type Workplace } from './openWorkplace';

/** The facilities on this phone. Make one call at a time. */
export interface Workplaces {
  /** Opens the facility's workplace, or updates its sign-ins if it is open. */
  open(facility: Facility, signedIn: SignIn[]): Promise<Workplace>;
  /** Keeps her tokens until `tidy` finds that nothing needs them. */
  addSignedOut(signIn: SignIn): Promise<void>;
  /** Erases what is no longer needed of those who have signed out, and an unused database. */
  tidy(signedIn: SignIn[]): Promise<void>;
  all(): Workplace[];
  /** Undefined unless the server has said, since the app started, that it has ended. */
  membershipEndOf(signIn: SignIn): MembershipEnd | undefined;
  /** For a new sign-in, since her leaving may have been undone. */
  forgetMembershipEnd(signIn: SignIn): void;
}

interface Listeners {
  onSyncEnd(): void;
  onForgotten(signIn: SignIn): void;
}

function signInsAt(facility: Facility, signIns: SignIn[]): SignIn[] {
  return signIns.filter((signIn) => signIn.facility.id === facility.id);
}

export function createWorkplaces(
  services: AppServices,
  errorLog: ErrorLog,
  reminderSettings: StoreApi<ReminderSettings>,
  { onSyncEnd, onForgotten }: Listeners,
): Workplaces {
  const { keystore, databases } = services;
  const byFacilityId = new Map<string, Workplace>();
  const membershipEnds = new Map<string, MembershipEnd>();

  async function close(facility: Facility): Promise<void> {
    const workplace = byFacilityId.get(facility.id);
    byFacilityId.delete(facility.id);
    await workplace?.close();
  }

  async function open(facility: Facility, signedIn: SignIn[]): Promise<Workplace> {
    const here = signInsAt(facility, signedIn);
    const signedOut = signInsAt(facility, withoutSessions(await readSignedOut(keystore), signedIn));
    const isInUse = here.length > 0;
    const current = byFacilityId.get(facility.id);
    if (current?.isInUse === isInUse) {
      await current.senders.set(here, signedOut);
      return current;
    }

    await close(facility);
    const workplace = await openWorkplace(services, errorLog, {
      facilityAtSignIn: facility,
      signedIn: here,
      signedOut,
      reminderSettings,
      onMembershipEnd: (userId, end) => membershipEnds.set(userId, end),
    });
    workplace.sync.status.subscribe(({ isSyncing }, before) => {
      if (before.isSyncing && !isSyncing) {
        onSyncEnd();
      }
    });
    byFacilityId.set(facility.id, workplace);
    return workplace;
  }

  async function tidyOne(facility: Facility, signedIn: SignIn[]): Promise<void> {
    const workplace = await open(facility, signedIn);
    // She is in both lists if the app was ended while she signed out.
    const signedOut = withoutSessions(await readSignedOut(keystore), signedIn);
    const isMember = ({ user }: SignIn) => !membershipEnds.has(user.id);
    await eraseUnsavedFormsExcept(
      workplace.db,
      signedIn.map(({ user }) => user.id),
    );
    const staying = await eraseLeftovers(workplace, signInsAt(facility, signedOut), isMember);

    if (workplace.isInUse || staying.length > 0) {
      await workplace.senders.set(signInsAt(facility, signedIn), staying);
    } else {
      await close(facility);
      await workplace.cursorStore.clear();
      await databases.remove(databaseNameOf(facility.id));
    }
    // Last, so that an interrupted wipe is finished at the next start.
    const forgotten = withoutSessions(signInsAt(facility, signedOut), staying);
    await storeSignedOut(keystore, withoutSessions(signedOut, forgotten));
    forgotten.forEach(onForgotten);
  }

  return {
    open,
    async addSignedOut(signIn) {
      await storeSignedOut(keystore, [
        signIn,
        ...withoutSessions(await readSignedOut(keystore), [signIn]),
      ]);
    },
    async tidy(signedIn) {
      const signedOut = await readSignedOut(keystore);
      const facilities = new Map(signedOut.map(({ facility }) => [facility.id, facility]));
      for (const facility of facilities.values()) {
        await tidyOne(facility, signedIn);
      }
    },
    all: () => [...byFacilityId.values()],
    membershipEndOf: ({ user }) => membershipEnds.get(user.id),
    forgetMembershipEnd: ({ user }) => membershipEnds.delete(user.id),
  };
}
