import {
  compact,
  isLeftWithBaby,
  likelyPatientOf,
  MOTHER,
  parseNumber,
  possiblePatients,
  type Labour,
} from '@lahira/domain';
import type { InputValues } from '@observations/inputs';

export interface PatientChoice {
  options: number[];
  /** Whom she picked, or else whom the drug's name suggests. */
  chosen?: number;
  /** It cannot be saved until she picks. */
  mustPick: boolean;
}

/** Undefined while the drug can only be the mother's. An undefined `time` means now. */
export function patientChoiceOf(
  { name = '', patient = '' }: InputValues,
  labour: Labour,
  userId: string,
  time?: number,
): PatientChoice | undefined {
  const picked = parseNumber(patient);
  const possible = possiblePatients(labour, time);
  // Her pick stays in view, also if she then dates the drug before that baby's birth.
  const options = [...new Set(compact([...possible, picked]))];
  if (options.length === 1) {
    return undefined;
  }
  const likely = likelyPatientOf(name, possible);
  if (picked === undefined && likely === MOTHER && isLeftWithBaby(userId, labour)) {
    return { options, mustPick: true };
  }
  return { options, chosen: picked ?? likely, mustPick: false };
}
