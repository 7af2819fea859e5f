import {
  compact,
  likelyPatientOf,
  parseNumber,
  possiblePatients,
  type Labour,
} from '@lahira/domain';
import type { InputValues } from '@observations/inputs';

export interface PatientChoice {
  options: number[];
  /** Whom she picked, or else whom the drug's name suggests. */
  chosen?: number;
}

/** Undefined while the drug can only be the mother's. An undefined `time` means now. */
export function patientChoiceOf(
  { name = '', patient = '' }: InputValues,
  labour: Labour,
  time?: number,
): PatientChoice | undefined {
  const picked = parseNumber(patient);
  const possible = possiblePatients(labour, time);
  // Her pick stays in view, also if she then dates the drug before that baby's birth.
  const options = [...new Set(compact([...possible, picked]))];
  if (options.length === 1) {
    return undefined;
  }
  return { options, chosen: picked ?? likelyPatientOf(name, possible) };
}
