import { babiesOf, type Labour } from '@lahira/domain';
import { ADMISSION_FIELDS, type AdmissionField } from './caseFormSchema';

/** What an urgent arrival has left unknown. Once a baby is born, the membranes need no answer. */
export function unknownAdmissionFields(labour: Labour): AdmissionField[] {
  const unknown = ADMISSION_FIELDS.filter((name) => labour.case[name] === undefined);
  return babiesOf(labour).length > 0 ? unknown.filter((name) => name !== 'membranes') : unknown;
}

/** Her gestation may stay unknown for good. */
export function neededAdmissionFields(labour: Labour): AdmissionField[] {
  return unknownAdmissionFields(labour).filter((name) => name !== 'gestationWeeks');
}
