import type { Timeline } from '../../labour/timeline';
import { ACTION_LINE_LAG } from '../../labour/progress';
import { MINUTE } from '../../time';
import { collectEpisodes } from '../collectEpisodes';
import type { RuleCode } from '../ruleCodes';
import type { Episode } from '../warning';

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

export function lineEpisodes({ progress }: Timeline, now: number): Episode[] {
  return LINE_RULES.flatMap(({ code, opensAboveLag, urgentFromLag }) => {
    const results = (progress?.examinations ?? []).map((reading) => ({
      reading,
      abnormal: reading.lag > opensAboveLag,
      urgent: reading.lag >= urgentFromLag,
      severity: reading.lag,
    }));
    return collectEpisodes(code, results, now);
  });
}
