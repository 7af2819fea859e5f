import {
  babiesOf,
  fetusNumbers,
  isReferred,
  outcomeFieldsSchema,
  unbornFetuses,
  type Fields,
  type Labour,
} from '@lahira/domain';
import { z } from 'zod';
import { formSchemaOf, toFormValues } from '@components/form/formValues';
import type { Draft } from '@db/saveDrafts';
import type { Format } from '@i18n/createFormat';
import { babyFieldsSchema, babySchema, type Baby } from '../birth/babySchema';
import { birthDraft } from '../birth/birthDraft';
import { checkBirthOrder } from '../birth/birthOrder';

const outcomeSchema = outcomeFieldsSchema.omit({
  caseId: true,
  closingNumber: true,
  careEndedAt: true,
});

export interface ClosingValues {
  outcome: Fields;
  babies: Fields[];
}

const isBlank = ({ liveBirth, ...details }: Fields) =>
  liveBirth && Object.values(details).every((value) => value === '');

/** Only a single baby with no mode of its own takes the outcome's. */
function withOutcomeMode({ outcome, babies }: ClosingValues): ClosingValues {
  const [baby] = babies;
  const takesMode = babies.length === 1 && baby?.mode === '' && outcome.mode !== 'referred_out';
  return { outcome, babies: takesMode ? [{ ...baby, mode: outcome.mode }] : babies };
}

/** A woman who was referred out may not have given birth. Otherwise each baby needs its time. */
function withoutUnborn({ outcome, babies }: ClosingValues) {
  // A baby cannot be unborn if a later one is born.
  const isUnborn = (index: number) =>
    outcome.mode === 'referred_out' && babies.slice(index).every(isBlank);
  return { outcome, babies: babies.map((baby, index) => (isUnborn(index) ? null : baby)) };
}

/** The babies who are born, each with its number. */
export function bornBabies(babies: (Baby | null)[]): (Baby & { fetus: number })[] {
  return babies.flatMap((baby, index) => (baby ? [{ ...baby, fetus: index + 1 }] : []));
}

/** Its output is what Review shows and what is stored. */
export function closingSchema(labour: Labour, now: () => number) {
  const babiesSchema = z
    .array(formSchemaOf(babySchema(labour.case, now)).nullable())
    .superRefine((babies, context) => {
      const births = bornBabies(babies);
      for (const birth of births) {
        const message = checkBirthOrder(birth, births, labour.deliveryNotes?.placentaAt);
        if (message) {
          context.addIssue({ code: 'custom', message, path: [birth.fetus - 1, 'birthAt'] });
        }
      }
    });
  const babyCount = fetusNumbers(labour.case).length;
  return z
    .custom<ClosingValues>()
    .transform(({ outcome, babies }) => ({ outcome, babies: babies.slice(0, babyCount) }))
    .transform(withOutcomeMode)
    .transform(withoutUnborn)
    .pipe(z.object({ outcome: formSchemaOf(outcomeSchema), babies: babiesSchema }));
}

export type Closing = z.output<ReturnType<typeof closingSchema>>;

/** The form, filled from what is already recorded. */
export function closingValues(labour: Labour, format: Format): ClosingValues {
  const births = babiesOf(labour);
  const recordedMode = births.find(({ mode }) => mode)?.mode;
  const mode = births.length === 0 && isReferred(labour) ? 'referred_out' : recordedMode;
  return {
    outcome: toFormValues(outcomeSchema, labour.reopenedOutcome ?? { mode }, format),
    babies: fetusNumbers(labour.case).map((fetus) =>
      toFormValues(
        babyFieldsSchema,
        births.find((birth) => birth.fetus === fetus) ?? { liveBirth: true },
        format,
      ),
    ),
  };
}

/** The outcome comes last, because nothing can be written after it. */
export function closingDrafts(labour: Labour, { outcome, babies }: Closing): Draft[] {
  const unborn = unbornFetuses(labour);
  const births = bornBabies(babies).map((baby) =>
    birthDraft(
      labour,
      baby.fetus,
      unborn.includes(baby.fetus) ? { ...baby, recordedAtClosing: true } : baby,
    ),
  );
  return [...births, { entity: 'outcome', fields: outcome }];
}
