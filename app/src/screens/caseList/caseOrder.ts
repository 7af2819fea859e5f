import {
  isBeingCorrected,
  isOvertaken,
  trueFirst,
  type Assessment,
  type Labour,
} from '@lahira/domain';
import { CASE_SECTIONS, type CaseSection } from './caseSections';

export interface ListedCase {
  caseId: string;
  section: CaseSection;
}

interface AssessedCase extends ListedCase {
  labour: Labour;
  assessment: Pick<Assessment, 'warnings' | 'due'>;
}

const SEVERITY = {
  urgent: { open: 4, acknowledged: 3, resolved: 0 },
  notUrgent: { open: 2, acknowledged: 1, resolved: 0 },
};

function highestSeverity({ labour, assessment }: AssessedCase): number {
  if (isBeingCorrected(labour)) {
    return 0;
  }
  const current = assessment.warnings.filter((warning) => !isOvertaken(warning, labour));
  const severities = current.map(({ state, urgent }) =>
    urgent ? SEVERITY.urgent[state] : SEVERITY.notUrgent[state],
  );
  return Math.max(0, ...severities);
}

/** Urgent warnings first, then other warnings, then whoever is due the soonest. */
function mostUrgentFirst(cases: AssessedCase[]): AssessedCase[] {
  const nextDue = ({ assessment }: AssessedCase) => assessment.due[0]?.at ?? 0;
  const hasDue = ({ assessment }: AssessedCase) => assessment.due.length > 0;
  return [...cases].sort(
    (a, b) =>
      highestSeverity(b) - highestSeverity(a) ||
      trueFirst(hasDue(a), hasDue(b)) ||
      nextDue(a) - nextDue(b),
  );
}

/** A part that holds an urgent warning goes first, so that a bleeding mother is never below the fold. */
export function inSections(cases: AssessedCase[]): ListedCase[] {
  const sorted = mostUrgentFirst(cases);
  const urgent = sorted.filter((one) => highestSeverity(one) >= SEVERITY.urgent.acknowledged);
  const sections = [...new Set([...urgent.map(({ section }) => section), ...CASE_SECTIONS])];
  return sorted
    .sort((a, b) => sections.indexOf(a.section) - sections.indexOf(b.section))
    .map(({ caseId, section }) => ({ caseId, section }));
}

/** The order on screen, with new cases added at the end so that no card moves. */
export function appendNewCases(shown: ListedCase[], sorted: ListedCase[]): ListedCase[] {
  const isIn = (list: ListedCase[], { caseId }: ListedCase) =>
    list.some((other) => other.caseId === caseId);
  return [
    ...shown.filter((one) => isIn(sorted, one)),
    ...sorted.filter((one) => !isIn(shown, one)),
  ];
}
