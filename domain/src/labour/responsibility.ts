import { compareText } from '../compare';
import type { Member } from '../contract/facility';
import type { Handover } from '../records/handover';
import type { Labour } from './labour';

export interface Responsibility {
  /** There is always one: at first whoever admitted her. */
  midwifeId: string;
  /** It waits for the colleague's answer, and changes nothing until then. */
  offer?: Handover;
  /** Who declined the last offer. */
  declinedBy?: string;
}

/** The oldest first. Clocks differ a little, so a step never comes before the one that it follows. */
export function handoversInOrder({ handovers }: Labour): Handover[] {
  let waiting = [...handovers].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || compareText(a.id, b.id),
  );
  const isReady = ({ follows }: Handover) => !waiting.some(({ id }) => id === follows);

  const ordered: Handover[] = [];
  while (waiting[0]) {
    const next = waiting.find(isReady) ?? waiting[0];
    ordered.push(next);
    waiting = waiting.filter((handover) => handover !== next);
  }
  return ordered;
}

/** By the time of the step, the woman or the offer was no longer its author's. */
function comesTooLate(
  { midwifeId, offer }: Responsibility,
  { step, recordedBy }: Handover,
): boolean {
  switch (step) {
    case 'offered':
    case 'withdrawn':
      return recordedBy !== midwifeId;
    case 'declined':
      return recordedBy !== offer?.offeredTo;
    default:
      return false;
  }
}

function afterStep(before: Responsibility, handover: Handover): Responsibility {
  if (comesTooLate(before, handover)) {
    return before;
  }
  const { midwifeId } = before;
  const author = handover.recordedBy;
  switch (handover.step) {
    case 'offered':
      return { midwifeId, offer: handover };
    case 'withdrawn':
      return { midwifeId };
    case 'declined':
      return { midwifeId, declinedBy: author };
    case 'accepted':
    case 'taken_over':
    case 'escort_started':
      return { midwifeId: author };
    default:
      return before;
  }
}

function afterSteps(labour: Labour, steps: Handover[]): Responsibility {
  return steps.reduce(afterStep, { midwifeId: labour.case.createdBy });
}

/** Of two colleagues who took her without knowing of each other, the later one has her. */
export function responsibilityOf(labour: Labour): Responsibility {
  const responsibility = afterSteps(labour, handoversInOrder(labour));
  return labour.outcome ? { midwifeId: responsibility.midwifeId } : responsibility;
}

/** The user id of the midwife who was responsible at that time. */
export function responsibleAt(labour: Labour, time: number): string {
  const steps = handoversInOrder(labour).filter(({ createdAt }) => Date.parse(createdAt) <= time);
  return afterSteps(labour, steps).midwifeId;
}

/** The steps that changed nothing, because a colleague's step had come first. */
export function overtakenHandoversOf(labour: Labour): Handover[] {
  const steps = handoversInOrder(labour);
  return steps.filter((step, index) =>
    comesTooLate(afterSteps(labour, steps.slice(0, index)), step),
  );
}

/** Her midwife is no longer a member. */
export function hasLostHerMidwife(labour: Labour, members: Member[]): boolean {
  const { midwifeId } = responsibilityOf(labour);
  return members.some(({ id, removed }) => id === midwifeId && removed);
}

/** Her midwife, or for want of one the coordinators, until someone takes her over. */
export function answerableFor(labour: Labour, members: Member[]): string[] {
  if (!hasLostHerMidwife(labour, members)) {
    return [responsibilityOf(labour).midwifeId];
  }
  return members
    .filter(({ role, removed }) => role === 'coordinator' && !removed)
    .map(({ id }) => id);
}

/** The steps that have a note, the newest first. */
export function handoverNotesOf(labour: Labour): Handover[] {
  return handoversInOrder(labour)
    .filter(({ note }) => note)
    .reverse();
}
