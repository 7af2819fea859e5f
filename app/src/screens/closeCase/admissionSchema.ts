import {
  caseFieldsSchema,
  hasMotherDied,
  validationError,
  type Fields,
  type Labour,
} from '@lahira/domain';
import { requiring } from '@components/form/formValues';
import { neededAdmissionFields } from '../caseForm/admissionGaps';
import { ADMISSION_FIELDS, isPossibleParity } from '../caseForm/caseFormSchema';

export const closingAdmissionFields = caseFieldsSchema.pick({
  patientName: true,
  age: true,
  gravida: true,
  para: true,
  gestationWeeks: true,
  membranes: true,
});

/** What an urgent arrival left unknown must be given at closing, if anybody is left to ask. */
export function admissionSchema(labour: Labour, outcome: Fields) {
  const canBeAsked = outcome.mode !== 'referred_out' && !hasMotherDied(outcome);
  const needed = canBeAsked ? neededAdmissionFields(labour) : [];
  const recorded = ADMISSION_FIELDS.filter((name) => labour.case[name] !== undefined);
  const { gravida, para, abortus } = labour.case;

  // Only a number that she has changed is refused, since the other may have no box.
  return requiring(closingAdmissionFields, [...needed, ...recorded])
    .refine(
      (admission) => admission.gravida === gravida || isPossibleParity({ ...admission, abortus }),
      { ...validationError('births_exceed_pregnancies', 'gravida'), abort: true },
    )
    .refine(
      (admission) => admission.para === para || isPossibleParity({ ...admission, abortus }),
      validationError('births_exceed_pregnancies', 'para'),
    );
}
