import { acknowledgementsOf, actionsWith, type Labour, type Warning } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { joinParts } from '@utils/joinParts';
import { describeAction } from './describeAction';

/** Each acknowledgement of the warning: who gave it, when, and what she did. */
export function describeResponses(
  warning: Warning,
  labour: Labour,
  nameOf: (userId: string) => string,
  now: number,
  { words, format }: Locale,
): string[] {
  return acknowledgementsOf(warning, labour.acknowledgements).map((acknowledgement) => {
    const { recordedBy, acknowledgedAt, note } = acknowledgement;
    const actions = actionsWith(acknowledgement, labour).map((action) =>
      describeAction(action, labour.case, words),
    );
    const who = words.warnings.acknowledgedBy(
      nameOf(recordedBy),
      format.moment(acknowledgedAt, now),
    );
    return joinParts([who, joinParts([...actions.sort(), note], ', ')], ': ');
  });
}
