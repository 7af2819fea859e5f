import { withoutDeleted, type Labour } from '../../labour/labour';
import { minuteOf } from '../../time';
import type { Episode } from '../warning';

/** A live baby under 7 at five minutes. It never resolves. */
export function apgarEpisodes({ births }: Labour): Episode[] {
  const findings = withoutDeleted(births)
    .flatMap(({ id, fetus, birthAt, liveBirth, apgar5 }) =>
      liveBirth && apgar5 !== undefined && apgar5 < 7
        ? { type: 'apgar' as const, id, at: minuteOf(birthAt), score: apgar5, fetus }
        : [],
    )
    .sort((a, b) => a.at - b.at || a.fetus - b.fetus);
  const [first] = findings;
  if (!first) {
    return [];
  }
  const worst = findings.reduce((lowest, baby) => (baby.score < lowest.score ? baby : lowest));
  return [
    {
      ruleCode: 'apgar_low',
      findings,
      first,
      latest: findings.at(-1) ?? first,
      worst,
      urgent: true,
    },
  ];
}
