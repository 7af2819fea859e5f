import type { Member } from '../contract/facility';
import { fetusNumbers } from '../records/case';
import { MOTHER } from '../records/patient';
import { babiesLeftBehind } from './babiesLeftBehind';
import { isBeingCorrected, outcomeOfCare } from './closings';
import { escortsOf, hasLeft } from './escorts';
import type { Labour } from './labour';
import { answerableFor, responsibilityOf } from './responsibility';

function hasCareEnded(labour: Labour): boolean {
  return outcomeOfCare(labour) !== undefined || labour.case.deleted;
}

/** Saying that she goes is no departure, since she may say it while they wait for transport. */
export function isDepartureMissing(labour: Labour): boolean {
  return !labour.referral?.leftAt && !hasCareEnded(labour) && escortsOf(labour).length > 0;
}

/** The woman is on the ward, or a baby whom she left there. Her case can then be handed over. */
export function hasPatientOnWard(labour: Labour): boolean {
  return !hasCareEnded(labour) && (!hasLeft(labour) || babiesLeftBehind(labour).length > 0);
}

/** The user id of the colleague whose answer a handover waits for. */
export function offereeOf(labour: Labour): string | undefined {
  return hasPatientOnWard(labour) ? responsibilityOf(labour).offer?.offeredTo : undefined;
}

function carersOf(labour: Labour, members: Member[]): string[] {
  const onWard = hasPatientOnWard(labour) ? answerableFor(labour, members) : [];
  const onTheWay = hasLeft(labour) && !hasCareEnded(labour) ? escortsOf(labour) : [];
  return [...onWard, ...onTheWay];
}

/** A woman or a baby is in her care, so she cannot go off duty. */
export function hasPatients(userId: string, labours: Labour[], members: Member[]): boolean {
  return labours.some((labour) => carersOf(labour, members).includes(userId));
}

/** A patient in her care keeps her on duty, also if she had gone off duty before. */
export function isOnDuty(
  userId: string,
  offDutyIds: string[],
  labours: Labour[],
  members: Member[],
): boolean {
  return !offDutyIds.includes(userId) || hasPatients(userId, labours, members);
}

/**
 * Whose reminders ring on a phone where these members are on duty: `MOTHER` and babies' numbers.
 * A closed case rings for everyone, since it has no midwife to answer a warning that came late.
 */
export function patientsRingingFor(
  onDutyIds: string[],
  labour: Labour,
  members: Member[],
): number[] {
  if (onDutyIds.length === 0 || isBeingCorrected(labour)) {
    return [];
  }
  const patients = [MOTHER, ...fetusNumbers(labour.case)];
  if (!hasLeft(labour)) {
    return patients;
  }

  const escortIds = escortsOf(labour);
  const isEscortPhone = onDutyIds.some((id) => escortIds.includes(id));
  const isWardPhone = onDutyIds.some((id) => !escortIds.includes(id));
  // Only the responsible midwife is sure to be on duty, so the baby rings for her even on the way.
  const isResponsiblePhone = answerableFor(labour, members).some((id) => onDutyIds.includes(id));
  const leftBehind = babiesLeftBehind(labour);
  return patients.filter((patient) =>
    leftBehind.includes(patient) ? isWardPhone || isResponsiblePhone : isEscortPhone,
  );
}
