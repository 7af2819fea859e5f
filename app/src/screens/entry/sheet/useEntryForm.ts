import type { EntityRecord } from '@lahira/domain';
import { useState } from 'react';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import type { InputValues } from '@observations/inputs';
import { describeValidationError } from '@text/describeValidationError';
import { joinParts } from '@utils/joinParts';
import { dripAfterBirthInputs, dripAsDrug } from '../drugs/dripAfterBirth';
import { patientChoiceOf } from '../drugs/patientChoiceOf';
import { bagValuesOf, checkDraft, draftOf, type Refusal } from '../entryDraft';
import { inputsOf } from '../inputs';
import type { Step } from '../steps';

/** What Save would store, or the message that says why it cannot. */
type Result =
  { entry: EntityRecord; step: Step; values: InputValues } | { entry?: undefined; message: string };

/** The values in one entry sheet. An undefined `time` means now. */
export function useEntryForm(
  labour: LocalLabour,
  step: Step,
  time?: number,
  correcting?: InputValues,
  restored?: InputValues,
) {
  const locale = useLocale();
  const { words, format } = locale;
  const { me } = useColleagues();
  const { infusions, milestones } = useAssessment(labour);
  const [entered, setEntered] = useState<InputValues>({});
  const changes = { ...restored, ...entered };

  const isByThen = (at: number) => time === undefined || at <= time;
  const isInLabour = milestones.lastBirthAt === undefined || !isByThen(milestones.lastBirthAt);
  const isNewDrip = step.kind === 'oxytocin' && !correcting;
  const isDripAfterBirth = isNewDrip && !isInLabour;
  const inputs = isDripAfterBirth ? dripAfterBirthInputs(words) : inputsOf(step.kind, words);

  // A measurement always starts empty, but in labour the same bag hangs until she changes it.
  const bag = infusions
    .filter(({ at, unitsPerL }) => isByThen(at) && unitsPerL !== undefined)
    .at(-1);
  const start = bag && isNewDrip && isInLabour ? bagValuesOf(bag, format) : correcting;
  const values = { ...start, ...changes };
  const patientChoice =
    step.kind === 'drug' ? patientChoiceOf(values, labour, me.id, time) : undefined;

  function labelOfRefused({ field, error }: Refusal): string | undefined {
    // She enters the units in the bag, but the limit is for a litre.
    if (field === 'doseUnitsPerL') {
      return 'U/L';
    }
    if (field === 'patient') {
      return words.fields.patient;
    }
    // This message names both of its fields.
    if (error === 'systolic_not_above_diastolic') {
      return undefined;
    }
    return inputs.find(({ name }) => name === field)?.label;
  }

  function refuse(refusal: Refusal): Result {
    const reason = describeValidationError(refusal.error, locale);
    return { message: joinParts([labelOfRefused(refusal), reason], ': ') };
  }

  function checkAs(storedStep: Step, storedValues: InputValues): Result {
    const checked = checkDraft(draftOf(storedStep, storedValues, 0), labour.case.id);
    return checked.entry ? { ...checked, step: storedStep, values: storedValues } : refuse(checked);
  }

  function check(): Result {
    // Correcting an entry that names nobody adds only a patient whom she picks.
    if (patientChoice && !correcting) {
      const checked = checkAs(step, { ...values, patient: patientChoice.chosen?.toString() });
      // The choice shows only once the drug has a name.
      return checked.entry && patientChoice.mustPick
        ? refuse({ field: 'patient', error: 'required' })
        : checked;
    }
    if (!isDripAfterBirth) {
      return checkAs(step, values);
    }
    const drip = dripAsDrug(values, locale);
    return 'drug' in drip ? checkAs({ kind: 'drug' }, drip.drug) : refuse(drip);
  }

  return {
    inputs,
    values,
    patientChoice,
    isInLabour,
    isDripAfterBirth,
    result: check(),
    hasChanges: Object.values(changes).some(Boolean),
    change: (more: InputValues) => setEntered((before) => ({ ...before, ...more })),
  };
}
