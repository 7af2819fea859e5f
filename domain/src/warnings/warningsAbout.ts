import { MOTHER } from '../records/patient';
import { newbornOf, splitByBaby, type Warning } from './warning';

/** Those about these patients, who are `MOTHER` and born babies' numbers. Each twin has her own. */
export function warningsAbout(patients: number[], warnings: Warning[]): Warning[] {
  return warnings
    .flatMap(splitByBaby)
    .filter((warning) => patients.includes(newbornOf(warning) ?? MOTHER));
}
