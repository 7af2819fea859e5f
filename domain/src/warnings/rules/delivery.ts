import type { Labour } from '../../labour/labour';
import type { Milestones } from '../../labour/milestones';
import type { DeliveryNotes } from '../../records/deliveryNotes';
import { answeredSince, answerTimesOf, asAnsweredBy } from '../../records/earlierAnswers';
import { minuteOf } from '../../time';
import { byAcknowledgedAt } from '../acknowledge';
import { LIMITS } from '../limits';
import { fromStoredFinding } from '../storedEpisodes';
import { episodesFrom, type Episode, type Finding } from '../warning';

const IS_ABNORMAL = {
  placenta_incomplete: ({ placentaComplete }: DeliveryNotes) => placentaComplete === false,
  tear_severe: ({ tearDegree = '0' }: DeliveryNotes) =>
    Number(tearDegree) >= LIMITS.tear.degreeFrom,
};

type DeliveryRule = keyof typeof IS_ABNORMAL;

/** When she saved the answer behind this rule's warning. The finding has the time of the event. */
export function abnormalAnswerSavedAt(code: DeliveryRule, notes: DeliveryNotes): number {
  const createdAt = minuteOf(notes.createdAt);
  const saves = [createdAt, ...answerTimesOf(notes)];
  return saves.find((time) => IS_ABNORMAL[code](asAnsweredBy(notes, time))) ?? createdAt;
}

/** The warnings from her answers in the delivery notes. */
export function deliveryEpisodes(
  { deliveryNotes, acknowledgements }: Labour,
  { lastBirthAt, placentaAt }: Milestones,
): Episode[] {
  if (!deliveryNotes) {
    return [];
  }
  const { id, createdAt, updatedAt, tearDegree } = deliveryNotes;
  const at = lastBirthAt ?? minuteOf(createdAt);

  const episodesOf = (code: DeliveryRule, finding: Finding): Episode[] => {
    const isAbnormal = IS_ABNORMAL[code];
    if (isAbnormal(deliveryNotes)) {
      return episodesFrom(code, [finding], { urgent: true });
    }
    // An earlier answer that nobody acknowledged is taken for a slip.
    const acknowledged = acknowledgements
      .filter(({ ruleCode }) => ruleCode === code)
      .sort(byAcknowledgedAt);
    const earlier = acknowledged.flatMap(({ seen }) => seen.map(fromStoredFinding));
    const correctedAt = answeredSince(deliveryNotes, (notes) => !isAbnormal(notes));
    return episodesFrom(code, earlier, {
      urgent: true,
      resolvedAt: correctedAt ?? minuteOf(updatedAt),
    });
  };

  return [
    ...episodesOf('placenta_incomplete', {
      type: 'incomplete_placenta',
      id,
      at: placentaAt ?? at,
    }),
    ...episodesOf('tear_severe', {
      type: 'tear',
      id,
      at,
      degree: Number(tearDegree),
    }),
  ];
}
