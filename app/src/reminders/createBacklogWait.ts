import { MINUTE, REMINDER_DELAY, type Labour } from '@lahira/domain';

const WAIT_FOR_NEXT_PAGE = MINUTE;

/**
 * A colleague's offline hours arrive in pages, the oldest first, and each page alone looks overdue.
 * Given a labour each time that it is read, this tells until when its overdue reminders should wait.
 */
export function createBacklogWait(now: () => number): (labour: Labour) => number | undefined {
  const byCaseId = new Map<string, { lastEnteredAt: number; waitUntil?: number }>();

  return ({ case: admission, observations }) => {
    const lastEnteredAt = Math.max(
      ...[admission, ...observations].map(({ createdAt }) => Date.parse(createdAt)),
    );
    const before = byCaseId.get(admission.id);
    const hasNewEntries = before !== undefined && lastEnteredAt > before.lastEnteredAt;
    const isBacklog = hasNewEntries && now() - lastEnteredAt > REMINDER_DELAY;
    const waitUntil = isBacklog ? now() + WAIT_FOR_NEXT_PAGE : before?.waitUntil;
    byCaseId.set(admission.id, { lastEnteredAt, waitUntil });
    return waitUntil;
  };
}
