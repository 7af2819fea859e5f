import type { Enrolment } from '@api/services/facilityApi';
import type { CodeSlice } from './createCodeSlice';
import type { RosterState } from './createRosterKeeper';

export interface AuthState extends CodeSlice, RosterState {
  resume(): Promise<void>;
  /** Resolves after the changes under way, such as the erasing that follows a sync. */
  settled(): Promise<void>;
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
