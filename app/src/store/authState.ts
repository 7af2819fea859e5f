import type { Enrolment } from '@api/services/facilityApi';
import type { MembershipEnd } from '@session/createSenders';
import type { SignIn } from '@session/credentials';
import type { Session } from '@session/openSession';
import type { Workplace } from '@session/openWorkplace';
import type { Roster } from '@session/roster';
import type { CodeSlice } from './createCodeSlice';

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

export interface AuthState extends CodeSlice, RosterState {
  resume(): Promise<void>;
  /** Resolves after the changes under way, such as the erasing that follows a sync. */
  whenIdle(): Promise<void>;
  /** With `addsWorkplace` she goes on to create or join one more facility. */
  signIn(email: string, code: string, options?: { addsWorkplace?: boolean }): Promise<void>;
  enrol(enrolment: Enrolment): Promise<void>;
  /** Brings her to the front and unlocks, if the PIN is hers. Gives whether it was. */
  unlockAs(email: string, pin: string): Promise<boolean>;
  changeWorkplace(facilityId: string): Promise<void>;
  /** From all her workplaces. The last member's sign-out erases a facility's records, once sent. */
  signOut(): Promise<void>;
  /** Only from the workplace in front, or from setting one up. */
  signOutHere(): Promise<void>;
  /** Also signs her out there, since a session belongs to one membership for good. */
  leaveFacility(): Promise<void>;
  dismissEndedSignIn(): void;
}
