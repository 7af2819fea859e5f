import {
  babiesOf,
  compact,
  minuteOf,
  outcomeOfCare,
  type Entry,
  type Labour,
} from '@lahira/domain';
import type { Locale, Words } from '@i18n/locale';
import { BABY_ENDING_FIELDS, describeBabyEnding } from '@text/describeBirth';
import { describeEntry } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';

export interface EventRow {
  key: string;
  at: number;
  text: string;
  isAbnormal?: boolean;
  /** Undefined for a time that is a field of another record, such as the placenta's. */
  entry?: Entry;
}

export function eventRowOf(
  entry: Entry,
  isAbnormal: boolean,
  labour: Labour,
  locale: Locale,
): EventRow {
  const text = describeEntry(entry, labour, locale);
  return { key: entry.record.id, at: entry.at, text, isAbnormal, entry };
}

function milestone(text: string, time?: string): EventRow | undefined {
  return time === undefined ? undefined : { key: text, at: minuteOf(time), text };
}

/** The entries' rows with the times that her forms hold, the oldest first. */
export function withMilestones<Row extends { at: number }>(
  rows: Row[],
  labour: Labour,
  words: Words,
): (Row | EventRow)[] {
  const { admittedAt, membranes, ruptureAt } = labour.case;
  const { diedAt, deathCause } = outcomeOfCare(labour) ?? {};
  return compact([
    milestone(words.grid.admitted, admittedAt),
    milestone(words.grid.ruptured, membranes === 'ruptured' ? ruptureAt : undefined),
    ...rows,
    milestone(words.fields.placentaAt, labour.deliveryNotes?.placentaAt),
    milestone(words.grid.referralDecided, labour.referral?.decidedAt),
    milestone(words.grid.referralLeft, labour.referral?.leftAt),
    ...babiesOf(labour).flatMap((baby) =>
      BABY_ENDING_FIELDS.map((field) =>
        milestone(describeBabyEnding(field, baby, labour.case, words), baby[field]),
      ),
    ),
    milestone(joinParts([words.baby.died(words.baby.mother), deathCause]), diedAt),
  ]).sort((a, b) => a.at - b.at);
}
