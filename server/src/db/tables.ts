import type {
  Birth,
  Entity,
  Facility,
  Fields,
  Role,
  StoredWarning,
  SyncedRecord,
  WriteResult,
} from '@lahira/domain';
import type { Generated, JSONColumnType, Kysely } from 'kysely';
import type { CaseSummary } from '../report/caseSummary';

/** A colleague's edit of a field that a session also changed, without having pulled it. */
export interface UnseenEdit {
  /** The session that did not see it. */
  sessionId: string;
  version: number;
  /** The value that she started from. */
  began?: unknown;
  theirs?: unknown;
}

/** Who last set a field of a record that is merged field by field, and when. */
export interface FieldEdit {
  at: number;
  version: number;
  /** Left out for a list of ticks that also holds a colleague's, which no one phone has seen. */
  sessionId?: string;
  unseen?: UnseenEdit;
}

/** One midwife's own record of a birth that a colleague recorded too. */
export type BirthRecording = Pick<
  Birth,
  'recordedBy' | 'createdAt' | 'birthAt' | 'recordedAtClosing'
>;

/** Kept beside a record to merge concurrent writes. It is never sent to phones. */
export interface MergeState {
  lastSessionId?: string;
  fieldEdits?: Record<string, FieldEdit>;
  /** On a case: its version just after it was closed. */
  closedVersion?: number;
  /** The record's fields when its case was closed. One that was added since has none. */
  atClosing?: { closedVersion: number; fields?: Fields };
  /** The members who were answered with a conflict, and have not sent a choice. */
  choosers?: string[];
  /** On a birth that more than one midwife recorded. */
  recordings?: BirthRecording[];
  /** The highest version that a phone has put back after a restore. */
  putBackVersion?: number;
}

export type LoggedResult = WriteResult & {
  /** The fields in which a colleague's edit stood. Only the audit is told of them. */
  overtakenFields?: string[];
};

export interface Tables {
  accounts: { id: Generated<string>; email: string };
  signInCodes: { email: string; codeHash: string; expiresAt: Date };
  attempts: { key: string; count: number; resetsAt: Date };
  sessions: {
    id: string;
    authId: string;
    userId: string | null;
    refreshHash: string;
    lastUsedAt: Date;
  };
  facilities: Pick<Facility, 'name' | 'type' | 'timeZone'> & {
    id: Generated<string>;
    address: string | null;
    phone: string | null;
    joinCode: string;
    joinCodeExpiresAt: Generated<Date>;
    /** The `seq` of the last change to its details or its join code. */
    detailsSeq: Generated<number>;
    detailsChangedAt: Date | null;
    createdAt: Date;
    counter: Generated<number>;
    commitId: Generated<string>;
  };
  commits: { facilityId: string; id: string; counter: number; createdAt: Generated<Date> };
  users: {
    id: Generated<string>;
    /** Null for a member whom a restore lost, and whose name a phone put back. */
    authId: string | null;
    facilityId: string;
    name: string;
    regNumber: string | null;
    role: Role;
    createdAt: Date;
    roleChangedAt: Date | null;
    profileChangedAt: Date | null;
    removedAt: Date | null;
    /** She ended the membership herself. */
    hasLeft: Generated<boolean>;
    lastSyncAt: Date | null;
    newTo: Generated<string[]>;
    seq: number;
  };
  records: {
    facilityId: string;
    entity: Entity | 'warning';
    id: string;
    caseId: string;
    seq: number;
    record: SyncedRecord | StoredWarning;
    merge: MergeState;
  };
  writeLog: {
    position: Generated<number>;
    facilityId: string;
    /** Null where the write was too malformed to have one. */
    writeId: string | null;
    caseId: string | null;
    userId: string;
    editedAt: Date;
    receivedAt: Date;
    write: string;
    before: Fields | null;
    result: LoggedResult;
    late: boolean;
    sentBy: string | null;
    putBackBy: string | null;
  };
  /** The writes in the log that wait for a coordinator, with the session that brought each. */
  formerMemberEntries: { position: number; authorId: string; sessionId: string };
  caseSummaries: Omit<CaseSummary, 'events'> & {
    facilityId: string;
    /** The times of its first and last events. */
    firstAt: Date;
    lastAt: Date;
    events: JSONColumnType<CaseSummary['events']>;
  };
  /** `markedAt` is null from when the operator's command starts until it has succeeded. */
  restores: { markedAt: Date | null };
}

export type Database = Kysely<Tables>;
