import type { Assessment } from '@lahira/domain';

export interface Ranked {
  caseId: string;
  assessment: Pick<Assessment, 'warnings' | 'due'>;
}

function gravityOf({ warnings }: Ranked['assessment']): number {
  const scores = warnings.map(({ state, urgent }) =>
    state === 'resolved' ? 0 : 1 + Number(state === 'open') + 2 * Number(urgent),
  );
  return Math.max(0, ...scores);
}

/** Urgent warnings first, then other warnings, then whoever is due the soonest. */
export function mostUrgentFirst(cases: Ranked[]): string[] {
  const nextDue = ({ assessment }: Ranked) => assessment.due[0]?.at ?? 0;
  return [...cases]
    .sort((a, b) => gravityOf(b.assessment) - gravityOf(a.assessment) || nextDue(a) - nextDue(b))
    .map(({ caseId }) => caseId);
}

/** The order that she is looking at, with new cases at the end, where they move no other. */
export function keepingPlaces(shown: string[], wanted: string[]): string[] {
  return [...new Set([...shown.filter((caseId) => wanted.includes(caseId)), ...wanted])];
}
