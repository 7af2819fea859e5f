import {
  babiesOf,
  birthFieldsSchema,
  caseFieldsSchema,
  changedFields,
  compact,
  deliveryNotesFieldsSchema,
  fetusNumbers,
  injectionsOf,
  isBornBeforeArrival,
  instantSchema,
  isAhead,
  minuteOf,
  unbornFetuses,
  withoutDeleted,
  type Labour,
  type ValidationCode,
} from '@lahira/domain';
import { z } from 'zod';
import { refuseField } from '@components/form/refuseField';
import type { Draft } from '@db/saveDrafts';
import { LATER_TIMES, withoutStrayName } from '../birth/babySchema';
import { birthDraft } from '../birth/birthDraft';
import { checkBirthOrder, checkTimeAfterBirth } from '../birth/birthOrder';
import { injectionDraft } from '../birth/injectionDraft';

const fieldsSchema = z.object({
  ...caseFieldsSchema.pick({ admittedAt: true }).shape,
  ...birthFieldsSchema.pick({ birthAt: true, attendedBy: true, attendantName: true }).shape,
  ...deliveryNotesFieldsSchema.pick({ place: true, placentaAt: true, placentaBeforeArrival: true })
    .shape,
  injectionAt: instantSchema.optional(),
});

export type BirthTimes = z.output<typeof fieldsSchema>;

/** The sheet opens on the next baby to be recorded or, once all are, the last. It stays on that one. */
export function subjectOfSheet(labour: Labour, openedOn?: number) {
  const count = fetusNumbers(labour.case).length;
  const fetus = openedOn ?? unbornFetuses(labour)[0] ?? count;
  const recorded = babiesOf(labour).find((birth) => birth.fetus === fetus);
  return { fetus, recorded, isLastBaby: fetus === count };
}

export function recordedTimes(labour: Labour, openedOn?: number): Partial<BirthTimes> {
  return {
    ...labour.deliveryNotes,
    ...subjectOfSheet(labour, openedOn).recorded,
    admittedAt: labour.case.admittedAt,
    injectionAt: injectionsOf(labour)[0]?.givenAt,
  };
}

/** After a birth elsewhere, a placenta with no time may be long out, or retained. */
export function isPlacentaInDoubt({
  admittedAt,
  birthAt,
  placentaAt,
  place,
}: Pick<BirthTimes, 'admittedAt' | 'birthAt' | 'placentaAt' | 'place'>): boolean {
  return !placentaAt && place !== 'facility' && isBornBeforeArrival({ birthAt }, { admittedAt });
}

export function birthTimesSchema(labour: Labour, now: () => number, openedOn?: number) {
  const { fetus, recorded, isLastBaby } = subjectOfSheet(labour, openedOn);
  const measuredTimes = withoutDeleted(labour.observations).map(({ takenAt }) => takenAt);
  const careTimes = compact(LATER_TIMES.map((name) => recorded?.[name]));
  const isAfterAny = (time: string, others: string[]) =>
    others.some((other) => minuteOf(time) > minuteOf(other));

  return fieldsSchema.overwrite(withoutStrayName).superRefine((times, context) => {
    const { admittedAt, birthAt, injectionAt, placentaAt } = times;
    const changed = changedFields(recordedTimes(labour, openedOn), times);
    const refuse = (field: keyof BirthTimes, error?: ValidationCode) =>
      refuseField(context, [field], error);

    for (const name of ['admittedAt', 'birthAt'] as const) {
      if (isAhead(minuteOf(times[name]), now())) {
        refuse(name, 'time_ahead');
      }
    }
    if (changed.admittedAt && isAfterAny(admittedAt, measuredTimes)) {
      refuse('admittedAt', 'time_after_first_entry');
    }
    if (isAfterAny(birthAt, careTimes)) {
      refuse('birthAt', 'time_after_first_entry');
    }
    refuse('birthAt', checkBirthOrder({ fetus, birthAt }, babiesOf(labour), undefined));
    if (!isLastBaby) {
      return;
    }
    if (changed.injectionAt || changed.birthAt) {
      refuse('injectionAt', checkTimeAfterBirth(injectionAt, birthAt, now()));
    }
    refuse('placentaAt', checkTimeAfterBirth(placentaAt, birthAt, now()));
    if (isPlacentaInDoubt(times) && times.placentaBeforeArrival === undefined) {
      refuse('placentaBeforeArrival', 'required');
    }
  });
}

function injectionDrafts(labour: Labour, givenAt?: string): Draft[] {
  const [before] = injectionsOf(labour);
  if (before) {
    return [{ entity: 'medication', before, fields: givenAt ? { givenAt } : { deleted: true } }];
  }
  return givenAt ? [injectionDraft(givenAt)] : [];
}

export function birthTimesDrafts(labour: Labour, times: BirthTimes): Draft[] {
  const { admittedAt, birthAt, attendedBy, attendantName, place, placentaAt } = times;
  const placentaBeforeArrival = isPlacentaInDoubt(times) ? times.placentaBeforeArrival : undefined;
  return [
    birthDraft(labour, subjectOfSheet(labour).fetus, { birthAt, attendedBy, attendantName }),
    ...injectionDrafts(labour, times.injectionAt),
    {
      entity: 'deliveryNotes',
      before: labour.deliveryNotes,
      fields: { place, placentaAt, placentaBeforeArrival },
    },
    { entity: 'case', before: labour.case, fields: { admittedAt } },
  ];
}
