import {
  caseFieldsSchema,
  isAhead,
  minuteOf,
  validationError,
  type CaseFields,
} from '@lahira/domain';
import { requiring } from '@components/form/formValues';

const formFieldsSchema = caseFieldsSchema.omit({ deleted: true, twinsFoundAt: true });

/** What an ordinary admission must have, and an urgent arrival may not know yet. */
export const ADMISSION_FIELDS = [
  'patientName',
  'age',
  'gravida',
  'para',
  'gestationWeeks',
  'membranes',
] as const;
export type AdmissionField = (typeof ADMISSION_FIELDS)[number];

interface Bounds {
  /** The case that she is editing. What it does not know yet may stay unknown. */
  recorded?: CaseFields;
  now(): number;
  /** She cannot have been admitted after her own first entry. */
  firstEntryAt?: number;
  /** How many babies already have a heart rate or a birth. */
  fewestFetuses?: number;
}

/** Gravida counts this pregnancy. Para may run ahead of it where twins were counted as two. */
export function isPossibleParity({
  gravida,
  para,
  abortus = 0,
}: Pick<CaseFields, 'gravida' | 'para' | 'abortus'>): boolean {
  if (gravida === undefined || para === undefined) {
    return true;
  }
  return para <= 2 * (gravida - 1 - abortus);
}

/** The form's own checks, across fields and against the clock. The server makes none of them. */
export function caseFormSchema({ recorded, now, firstEntryAt, fewestFetuses = 1 }: Bounds) {
  const isNotAhead = (time?: string) => time === undefined || !isAhead(Date.parse(time), now());
  const required = ADMISSION_FIELDS.filter((name) => !recorded || recorded[name] !== undefined);
  const needsRuptureTime =
    !recorded || recorded.membranes === 'intact' || recorded.ruptureAt !== undefined;
  // A number that she left alone is not saved, so it cannot undo a twin whom a colleague has added.
  const countsEveryBaby = (fetusCount?: number) =>
    fetusCount === recorded?.fetusCount || (fetusCount ?? 1) >= fewestFetuses;
  return requiring(formFieldsSchema, required)
    .overwrite((fields) =>
      fields.membranes === 'intact' ? { ...fields, ruptureAt: undefined } : fields,
    )
    .refine(
      ({ fetusCount }) => countsEveryBaby(fetusCount),
      validationError('fewer_fetuses_than_recorded', 'fetusCount'),
    )
    .refine(isPossibleParity, validationError('births_exceed_pregnancies', 'gravida'))
    .refine(
      ({ membranes, ruptureAt }) => membranes === 'intact' || ruptureAt || !needsRuptureTime,
      validationError('required', 'ruptureAt'),
    )
    .refine(({ ruptureAt }) => isNotAhead(ruptureAt), validationError('time_ahead', 'ruptureAt'))
    .refine(({ painsSince }) => isNotAhead(painsSince), validationError('time_ahead', 'painsSince'))
    .refine(({ admittedAt }) => isNotAhead(admittedAt), validationError('time_ahead', 'admittedAt'))
    .refine(
      ({ admittedAt }) => firstEntryAt === undefined || minuteOf(admittedAt) <= firstEntryAt,
      validationError('time_after_first_entry', 'admittedAt'),
    );
}
