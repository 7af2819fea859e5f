import { ACTION_LINE_LAG } from '../../labour/progress';
import type { Timeline } from '../../labour/timeline';
import { collectEpisodes } from '../collectEpisodes';
import { LIMITS } from '../limits';
import type { RuleCode } from '../ruleCodes';
import type { Episode } from '../warning';

interface LineRule {
  code: RuleCode;
  opensAboveLag: number;
  urgentFromLag: number;
}

const LINE_RULES: LineRule[] = [
  { code: 'alert_line', opensAboveLag: 0, urgentFromLag: LIMITS.lag.nearingActionLine },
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
