import {
  isAfterBirth,
  latestReading,
  subjectsOf,
  twinNumberOf,
  type Assessment,
  type Labour,
  type ObservationType,
} from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import { describeValue, nameOfType } from '@text/describeReading';

export interface Vital {
  type: ObservationType;
  fetus: number;
  name: string;
  latest?: { text: string; at: number; isAbnormal: boolean };
  dueAt?: number;
}

/** These matter only on magnesium, or while a baby is watched. */
const SHOWN_WHEN_DUE: ObservationType[] = ['reflex', 'urine', 'baby_check'];

function typesShown({ stage, due }: Assessment): ObservationType[] {
  const ofStage: ObservationType[] = isAfterBirth(stage) ? ['blood_loss', 'uterus'] : ['fhr'];
  const dueTypes = SHOWN_WHEN_DUE.filter((type) => due.some((next) => next.type === type));
  return ['bp', 'pulse', ...ofStage, 'breathing', 'temp', ...dueTypes];
}

/** The latest vital signs, and when each is next due. Blood loss is given as its total. */
export function vitalsOf(labour: Labour, assessment: Assessment, locale: Locale): Vital[] {
  const { words, format } = locale;
  const { abnormalIds, bloodLossMl = 0, due, warnings } = assessment;

  function latestOf(type: ObservationType, fetus: number): Vital['latest'] {
    const reading = latestReading(assessment, type, fetus);
    if (!reading) {
      return undefined;
    }
    const { id, at } = reading;
    if (type === 'blood_loss') {
      const isAbnormal = warnings.some(({ ruleCode }) => ruleCode === 'haemorrhage');
      return { text: format.millilitres(bloodLossMl), at, isAbnormal };
    }
    return { text: describeValue(reading, locale), at, isAbnormal: abnormalIds.has(id) };
  }

  return typesShown(assessment).flatMap((type) =>
    subjectsOf(type, labour).map((fetus) => ({
      type,
      fetus,
      name:
        type === 'blood_loss'
          ? words.emergency.bloodTotal
          : nameOfType(type, words, twinNumberOf(labour.case, fetus)),
      latest: latestOf(type, fetus),
      dueAt: due.find((next) => next.type === type && next.fetus === fetus)?.at,
    })),
  );
}
