import {
  caseFieldsSchema,
  hasMotherDied,
  validationError,
  type Fields,
  type Labour,
} from '@lahira/domain';
import { requiring } from '@components/form/formValues';
import { neededAdmissionFields } from '../caseForm/admissionGaps';
import { isPossibleParity } from '../caseForm/caseFormSchema';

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
  const { gravida, para, abortus } = labour.case;
  const isParityRecorded = gravida !== undefined && para !== undefined;

  return requiring(closingAdmissionFields, canBeAsked ? neededAdmissionFields(labour) : []).refine(
    (admission) => isParityRecorded || isPossibleParity({ ...admission, abortus }),
    validationError('births_exceed_pregnancies', gravida === undefined ? 'gravida' : 'para'),
  );
}
