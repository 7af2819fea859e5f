import {
  babiesOf,
  deliveryModeOf,
  fetusNumbers,
  isBirthMode,
  isReferred,
  outcomeOfCare,
  unbornFetuses,
  type Fields,
  type Labour,
  type Outcome,
} from '@lahira/domain';
import { z } from 'zod';
import { formSchemaOf, toFormValues } from '@components/form/formValues';
import { refuseField } from '@components/form/refuseField';
import type { Draft } from '@db/saveDrafts';
import type { Format } from '@i18n/createFormat';
import { babyFieldsSchema, babySchema, type Baby } from '../birth/babySchema';
import { birthDraft } from '../birth/birthDraft';
import { checkBirthOrder } from '../birth/birthOrder';
import { admissionSchema, closingAdmissionFields } from './admissionSchema';
import { closingOutcomeFields, endsUndelivered, outcomeSchema } from './outcomeSchema';

export interface ClosingValues {
  outcome: Fields;
  admission: Fields;
  babies: Fields[];
}

const isBlank = ({ liveBirth, ...details }: Fields) =>
  liveBirth &&
  Object.values(details)
    .flat()
    .every((value) => value === '');

/** Only a single baby with no mode of its own takes the outcome's. */
function withOutcomeMode(values: ClosingValues): ClosingValues {
  const { outcome, babies } = values;
  const [baby] = babies;
  const takesMode = babies.length === 1 && baby?.mode === '' && isBirthMode(outcome.mode);
  return { ...values, babies: takesMode ? [{ ...baby, mode: outcome.mode }] : babies };
}

/** A woman who was referred out may not have given birth. After a birth here, each baby needs its time. */
function withoutUnborn(values: ClosingValues, labour: Labour) {
  const { outcome, babies } = values;
  function isUnborn(index: number): boolean {
    if (endsUndelivered(outcome.mode)) {
      return unbornFetuses(labour).includes(index + 1);
    }
    // A baby cannot be unborn if a later one is born.
    return outcome.mode === 'referred_out' && babies.slice(index).every(isBlank);
  }
  return { ...values, babies: babies.map((baby, index) => (isUnborn(index) ? null : baby)) };
}

/** The babies who are born, each with its number. */
export function bornBabies(babies: (Baby | null)[]): (Baby & { fetus: number })[] {
  return babies.flatMap((baby, index) => (baby ? [{ ...baby, fetus: index + 1 }] : []));
}

/** Its output is what Review shows and what is stored. */
export function closingSchema(labour: Labour, now: () => number, chosenOutcome: Fields) {
  const babiesSchema = z
    .array(formSchemaOf(babySchema(labour, now)).nullable())
    .superRefine((babies, context) => {
      const births = bornBabies(babies);
      for (const birth of births) {
        const error = checkBirthOrder(birth, births, labour.deliveryNotes?.placentaAt);
        refuseField(context, [birth.fetus - 1, 'birthAt'], error);
      }
    });
  const babyCount = fetusNumbers(labour.case).length;
  return z
    .custom<ClosingValues>()
    .transform((values) => ({ ...values, babies: values.babies.slice(0, babyCount) }))
    .transform(withOutcomeMode)
    .transform((values) => withoutUnborn(values, labour))
    .pipe(
      z.object({
        outcome: formSchemaOf(outcomeSchema(labour, now)),
        admission: formSchemaOf(admissionSchema(labour, chosenOutcome)),
        babies: babiesSchema,
      }),
    );
}

export type Closing = z.output<ReturnType<typeof closingSchema>>;

/** Whether what is recorded now still fits a closing that was taken back. */
function stillFits({ mode, createdAt }: Outcome, labour: Labour): boolean {
  const births = babiesOf(labour);
  switch (mode) {
    case 'referred_out': {
      const callOffs = labour.handovers.filter(({ step }) => step === 'referral_called_off');
      const hasStayed = [...births, ...callOffs].some((record) => record.createdAt > createdAt);
      return isReferred(labour) || !hasStayed;
    }
    case 'not_in_labour':
      return births.length === 0 && !isReferred(labour);
    case 'died_undelivered':
      return false;
    default:
      return births.length > 0 && (deliveryModeOf(labour) ?? mode) === mode;
  }
}

function suggestedMode(labour: Labour): Outcome['mode'] | undefined {
  const { reopenedOutcome } = labour;
  if (reopenedOutcome && stillFits(reopenedOutcome, labour)) {
    return reopenedOutcome.mode;
  }
  const isReferredUndelivered = babiesOf(labour).length === 0 && isReferred(labour);
  return isReferredUndelivered ? 'referred_out' : deliveryModeOf(labour);
}

/** The form, filled from what is already recorded. */
export function closingValues(labour: Labour, format: Format): ClosingValues {
  const births = babiesOf(labour);
  // If her care went on after a closing, her condition then says nothing of her condition now.
  const outcome = outcomeOfCare(labour) ?? {
    ...labour.reopenedOutcome,
    mode: suggestedMode(labour),
    motherCondition: undefined,
  };
  return {
    outcome: toFormValues(closingOutcomeFields, outcome, format),
    admission: toFormValues(closingAdmissionFields, labour.case, format),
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
export function closingDrafts(labour: Labour, { outcome, admission, babies }: Closing): Draft[] {
  const unborn = unbornFetuses(labour);
  const births = bornBabies(babies).map((baby) =>
    birthDraft(
      labour,
      baby.fetus,
      unborn.includes(baby.fetus) ? { ...baby, recordedAtClosing: true } : baby,
    ),
  );
  return [
    { entity: 'case', before: labour.case, fields: admission },
    ...births,
    { entity: 'outcome', fields: outcome },
  ];
}
