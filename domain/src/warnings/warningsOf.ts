import type { Course } from '../labour/course';
import type { Labour } from '../labour/labour';
import { toWarning } from './acknowledge';
import { clockRuns } from './clockRuns';
import { readingRuns } from './readingRuns';
import { RULE_CODES } from './ruleCodes';
import { apgarRuns } from './rules/apgar';
import { haemorrhageRuns } from './rules/haemorrhage';
import { lineRuns } from './rules/lines';
import type { Warning, WarningState } from './warning';

const STATE_ORDER: WarningState[] = ['open', 'acknowledged', 'resolved'];

export function mostPressingFirst(a: Warning, b: Warning): number {
  return (
    STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) ||
    Number(b.urgent) - Number(a.urgent) ||
    RULE_CODES.indexOf(a.ruleCode) - RULE_CODES.indexOf(b.ruleCode) ||
    b.first.at - a.first.at
  );
}

export function warningsOf(labour: Labour, course: Course, now: number): Warning[] {
  const runs = [
    ...readingRuns(course, now),
    ...lineRuns(course, now),
    ...clockRuns(course.milestones, labour, now),
    ...haemorrhageRuns(course),
    ...apgarRuns(labour),
  ];
  return runs.map((run) => toWarning(run, labour.acknowledgements)).sort(mostPressingFirst);
}
