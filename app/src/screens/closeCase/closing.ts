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
import { babyFieldsSchema, babySchema } from '../birth/babySchema';
import { birthDraft } from '../birth/birthDraft';

const outcomeSchema = outcomeFieldsSchema.omit({ caseId: true });

export interface ClosingValues {
  outcome: Fields;
  babies: Fields[];
}

const isBlank = ({ liveBirth, ...details }: Fields) =>
  liveBirth && Object.values(details).every((value) => value === '');

/** A woman who was referred out may not have given birth. Otherwise each baby needs its time. */
function withoutUnborn({ outcome, babies }: ClosingValues) {
  return {
    outcome,
    babies: babies.map((baby) => (outcome.mode === 'referred_out' && isBlank(baby) ? null : baby)),
  };
}

export function closingSchema(labour: Labour, now: () => number) {
  const checked = z.object({
    outcome: formSchemaOf(outcomeSchema),
    babies: z.array(formSchemaOf(babySchema(labour.case, now)).nullable()),
  });
  return z.custom<ClosingValues>().transform(withoutUnborn).pipe(checked);
}

export type Closing = z.output<ReturnType<typeof closingSchema>>;

/** The form, filled from what is already recorded. */
export function closingValues(labour: Labour, format: Format): ClosingValues {
  const births = babiesOf(labour);
  const recordedMode = births.find(({ mode }) => mode)?.mode;
  const mode = births.length === 0 && isReferred(labour) ? 'referred_out' : recordedMode;
  return {
    outcome: toFormValues(outcomeSchema, { mode }, format),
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
  const outcomeMode = outcome.mode === 'referred_out' ? undefined : outcome.mode;
  const births: Draft[] = [];
  babies.forEach((baby, index) => {
    if (baby) {
      const fetus = index + 1;
      const mode = babies.length > 1 ? (baby.mode ?? outcomeMode) : (outcomeMode ?? baby.mode);
      const recordedAtClosing = unbornFetuses(labour).includes(fetus) ? true : undefined;
      births.push(birthDraft(labour, fetus, { ...baby, mode, recordedAtClosing }));
    }
  });
  return [...births, { entity: 'outcome', fields: outcome }];
}
