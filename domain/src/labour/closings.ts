import type { User } from '../contract/facility';
import type { Fields } from '../records/changes';
import type { Entity } from '../records/entities';
import type { EntryMetadata } from '../records/metadata';
import type { Outcome } from '../records/outcome';
import type { Reopening } from '../records/reopening';
import { HOUR } from '../time';
import type { Labour } from './labour';

const ANY_MEMBER_REOPENS_FOR = 48 * HOUR;

export function closingNumberOf({ closingNumber = 1 }: { closingNumber?: number }): number {
  return closingNumber;
}

/** Two phones can each take the same closing back. */
export function reopeningsOf(outcome: Outcome, reopenings: Reopening[]): Reopening[] {
  return reopenings.filter((reopening) => closingNumberOf(reopening) === closingNumberOf(outcome));
}

/** Reopened, and nobody has said that her care goes on. */
export function isBeingCorrected({ reopenedOutcome, reopenings }: Labour): boolean {
  if (!reopenedOutcome) {
    return false;
  }
  return reopeningsOf(reopenedOutcome, reopenings).every(({ careGoesOn }) => !careGoesOn);
}

/** How her care ended, also while the record is being corrected. Undefined while care goes on. */
export function outcomeOfCare(labour: Labour): Outcome | undefined {
  return isBeingCorrected(labour) ? labour.reopenedOutcome : labour.outcome;
}

/** When her care ended, which closing again after a correction does not change. Undefined while it goes on. */
export function careEndOf(labour: Labour): string | undefined {
  const outcome = outcomeOfCare(labour);
  return outcome?.careEndedAt ?? outcome?.createdAt;
}

/** It came after a closing, and her care has not gone on since. */
export function cameAfterCareEnded(record: EntryMetadata, { reopenings }: Labour): boolean {
  const { late = false, lateAfterClosing = 1 } = record;
  const hasCareGoneOn = reopenings.some(
    (reopening) => reopening.careGoesOn && closingNumberOf(reopening) >= lateAfterClosing,
  );
  return late && !hasCareGoneOn;
}

export function mayReopen(user: Pick<User, 'role'>, labour: Labour, now: number): boolean {
  const careEnd = careEndOf(labour);
  if (user.role === 'coordinator' || careEnd === undefined) {
    return true;
  }
  return now - Date.parse(careEnd) <= ANY_MEMBER_REOPENS_FOR;
}

/** The fields that tie a new closing or reopening to the closing before it. */
export function closingFieldsOf(entity: Entity, labour: Labour): Fields {
  const { outcome, reopenedOutcome } = labour;
  if (entity === 'reopening') {
    const closing = outcome ?? reopenedOutcome;
    return {
      closingNumber: closing?.closingNumber,
      closedBy: closing?.recordedBy,
      closedAt: closing?.createdAt,
    };
  }
  if (entity === 'outcome' && reopenedOutcome) {
    return { closingNumber: closingNumberOf(reopenedOutcome) + 1, careEndedAt: careEndOf(labour) };
  }
  return {};
}
