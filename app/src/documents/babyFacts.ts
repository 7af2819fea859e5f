import {
  BABY_CARE_FIELDS,
  careTimeOf,
  resuscitationOf,
  twinNumberOf,
  wasTickedInNotes,
  type Birth,
} from '@lahira/domain';
import { describeTimeAndCause, nameOfBaby, withTwin } from '@text/describeBirth';
import { describeFieldValue } from '@text/describeField';
import { describeBaby, nameOfBirth } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import type { DocumentData } from './documentData';
import { fact, type Fact } from './html/blocks';

/** All that is recorded of one baby. Care that was not recorded has an empty value. */
export function babyFacts(birth: Birth, { labour, locale }: DocumentData): Fact[] {
  const { words, format } = locale;
  const twin = twinNumberOf(labour.case, birth.fetus);
  const babyFact = (label: string, value: string) => ({
    label: withTwin(label, labour.case, birth.fetus, words),
    value,
  });
  const born = {
    label: nameOfBirth(twin, words),
    value: joinParts([format.dateTime(birth.birthAt), describeBaby(birth, locale)]),
  };
  const care = BABY_CARE_FIELDS.map((name) => {
    const time = careTimeOf(name, birth, labour);
    const untimed = wasTickedInNotes(name, labour.deliveryNotes) ? words.baby.tickedInNotes : '';
    return babyFact(
      words.fields[name],
      time ? format.moment(time, Date.parse(birth.birthAt)) : untimed,
    );
  });
  const baby = nameOfBaby(labour.case, birth.fetus, words);
  const events = [
    babyFact(
      words.fields.resuscitation,
      describeFieldValue(resuscitationOf(birth, labour), locale),
    ),
    fact(
      words.baby.referred(baby),
      joinParts([
        birth.referredAt && format.dateTime(birth.referredAt),
        birth.destination,
        birth.referralCause,
      ]),
    ),
    fact(words.baby.died(baby), describeTimeAndCause(birth.diedAt, birth.deathCause, locale)),
  ];
  return [born, ...(birth.liveBirth ? care : []), ...events.filter(({ value }) => value)];
}
