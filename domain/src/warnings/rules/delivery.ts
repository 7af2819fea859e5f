import type { Labour } from '../../labour/labour';
import type { Milestones } from '../../labour/milestones';
import { minuteOf } from '../../time';
import { byAcknowledgedAt } from '../acknowledge';
import { LIMITS } from '../limits';
import type { RuleCode } from '../ruleCodes';
import { fromStoredFinding } from '../storedEpisodes';
import { episodesFrom, type Episode, type Finding } from '../warning';

/** The warnings from her answers in the delivery notes. */
export function deliveryEpisodes(
  { deliveryNotes, acknowledgements }: Labour,
  { lastBirthAt, placentaAt }: Milestones,
): Episode[] {
  if (!deliveryNotes) {
    return [];
  }
  const { id, createdAt, updatedAt, placentaComplete, tearDegree = '0' } = deliveryNotes;
  const at = lastBirthAt ?? minuteOf(createdAt);
  const degree = Number(tearDegree);

  function episodesOf(code: RuleCode, isAbnormal: boolean, finding: Finding): Episode[] {
    if (isAbnormal) {
      return episodesFrom(code, [finding], { urgent: true });
    }
    // The notes keep only her last answer, so only an acknowledgement shows an earlier one.
    const acknowledged = acknowledgements
      .filter(({ ruleCode }) => ruleCode === code)
      .sort(byAcknowledgedAt);
    const earlier = acknowledged.flatMap(({ seen }) => seen.map(fromStoredFinding));
    return episodesFrom(code, earlier, { urgent: true, resolvedAt: minuteOf(updatedAt) });
  }

  return [
    ...episodesOf('placenta_incomplete', placentaComplete === false, {
      type: 'incomplete_placenta',
      id,
      at: placentaAt ?? at,
    }),
    ...episodesOf('tear_severe', degree >= LIMITS.tear.degreeFrom, {
      type: 'tear',
      id,
      at,
      degree,
    }),
  ];
}
