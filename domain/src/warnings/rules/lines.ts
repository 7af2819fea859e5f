import type { Course } from '../../labour/course';
import { ACTION_LINE_LAG } from '../../labour/progress';
import { MINUTE } from '../../time';
import { collectRuns } from '../collectRuns';
import type { RuleCode } from '../ruleCodes';
import type { Run } from '../warning';

/** On paper's half-hour grid, a mark this close is plotted on the action line. */
export const NEARING_ACTION_LAG = ACTION_LINE_LAG - 15 * MINUTE;

interface LineRule {
  code: RuleCode;
  opensAboveLag: number;
  urgentFromLag: number;
}

const LINE_RULES: LineRule[] = [
  { code: 'alert_line', opensAboveLag: 0, urgentFromLag: NEARING_ACTION_LAG },
  { code: 'action_line', opensAboveLag: ACTION_LINE_LAG, urgentFromLag: ACTION_LINE_LAG },
];

export function lineRuns({ progress }: Course, now: number): Run[] {
  return LINE_RULES.flatMap(({ code, opensAboveLag, urgentFromLag }) => {
    const verdicts = (progress?.examinations ?? []).map((reading) => ({
      reading,
      abnormal: reading.lag > opensAboveLag,
      urgent: reading.lag >= urgentFromLag,
      badness: reading.lag,
    }));
    return collectRuns(code, verdicts, now);
  });
}
