import type { Member } from '../contract/facility';
import { outcomeOfCare } from './closings';
import { escortsOf, hasLeft } from './escorts';
import type { Labour } from './labour';
import { answerableFor, responsibilityOf } from './responsibility';

/** Who looks after a woman just now. */
export interface Care {
  /** They cannot go off duty, and her reminders always ring for them. */
  carerIds: string[];
  /** Her reminders also ring for every colleague on duty. */
  isOnWard: boolean;
}

function hasCareEnded(labour: Labour): boolean {
  return outcomeOfCare(labour) !== undefined || labour.case.deleted;
}

/** Saying that she goes is no departure, since she may say it while they wait for transport. */
export function isDepartureMissing(labour: Labour): boolean {
  return !labour.referral?.leftAt && !hasCareEnded(labour) && escortsOf(labour).length > 0;
}

/** The user id of the colleague whose answer a handover waits for, while the woman is on the ward. */
export function offereeOf(labour: Labour): string | undefined {
  if (hasCareEnded(labour) || hasLeft(labour)) {
    return undefined;
  }
  return responsibilityOf(labour).offer?.offeredTo;
}

export function careOf(labour: Labour, members: Member[]): Care {
  if (hasCareEnded(labour)) {
    return { carerIds: [], isOnWard: false };
  }
  if (hasLeft(labour)) {
    return { carerIds: escortsOf(labour), isOnWard: false };
  }
  return { carerIds: answerableFor(labour, members), isOnWard: true };
}

/** A woman in her care keeps her on duty, also if she had gone off duty before. */
export function isOnDuty(userId: string, offDutyIds: string[], women: Care[]): boolean {
  return !offDutyIds.includes(userId) || women.some(({ carerIds }) => carerIds.includes(userId));
}

/** The women whose reminders ring on a phone that these members are signed in to. */
export function ringingFor<Woman extends Care>(
  userIds: string[],
  offDutyIds: string[],
  women: Woman[],
): Woman[] {
  const onDuty = userIds.filter((userId) => isOnDuty(userId, offDutyIds, women));
  return women.filter(({ carerIds, isOnWard }) =>
    onDuty.some((userId) => isOnWard || carerIds.includes(userId)),
  );
}
