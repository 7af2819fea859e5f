import { trueFirst, type Assessment } from '@lahira/domain';

export interface AssessedCase {
  caseId: string;
  assessment: Pick<Assessment, 'warnings' | 'due'>;
}

const SEVERITY = {
  urgent: { open: 4, acknowledged: 3, resolved: 0 },
  notUrgent: { open: 2, acknowledged: 1, resolved: 0 },
};

function highestSeverity({ assessment }: AssessedCase): number {
  const severities = assessment.warnings.map(({ state, urgent }) =>
    urgent ? SEVERITY.urgent[state] : SEVERITY.notUrgent[state],
  );
  return Math.max(0, ...severities);
}

/** Urgent warnings first, then other warnings, then whoever is due the soonest. */
export function mostUrgentFirst(cases: AssessedCase[]): string[] {
  const nextDue = ({ assessment }: AssessedCase) => assessment.due[0]?.at ?? 0;
  const hasDue = ({ assessment }: AssessedCase) => assessment.due.length > 0;
  return [...cases]
    .sort(
      (a, b) =>
        highestSeverity(b) - highestSeverity(a) ||
        trueFirst(hasDue(a), hasDue(b)) ||
        nextDue(a) - nextDue(b),
    )
    .map(({ caseId }) => caseId);
}

/** The order on screen, with new cases added at the end so that no card moves. */
export function appendNewCases(shown: string[], sorted: string[]): string[] {
  const remaining = shown.filter((caseId) => sorted.includes(caseId));
  const added = sorted.filter((caseId) => !shown.includes(caseId));
  return [...remaining, ...added];
}
