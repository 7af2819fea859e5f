import type { Assessment, Warning } from '@lahira/domain';

/** A limit may have passed before her admission, but nobody was warned until then. */
export function openingTimeOf({ first }: Warning, { milestones }: Assessment): number {
  return Math.max(first.at, milestones.admittedAt);
}
