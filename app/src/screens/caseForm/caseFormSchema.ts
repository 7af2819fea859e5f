import {
  caseFieldsSchema,
  isAhead,
  minuteOf,
  validationError,
  type CaseFields,
} from '@lahira/domain';

const formFieldsSchema = caseFieldsSchema.omit({ deleted: true });

interface Bounds {
  now(): number;
  /** She cannot have been admitted after her own first entry. */
  firstEntryAt?: number;
  /** How many babies already have a heart rate or a birth. */
  fewestFetuses?: number;
}

/** Gravida counts this pregnancy. Para may run ahead of it where twins were counted as two. */
function isPossibleParity({
  gravida,
  para,
  abortus = 0,
}: Pick<CaseFields, 'gravida' | 'para' | 'abortus'>): boolean {
  return para <= 2 * (gravida - 1 - abortus);
}

/** The form's own checks, across fields and against the clock. The server makes none of them. */
export function caseFormSchema({ now, firstEntryAt, fewestFetuses = 1 }: Bounds) {
  const isNotAhead = (time?: string) => time === undefined || !isAhead(Date.parse(time), now());
  return formFieldsSchema
    .overwrite((fields) =>
      fields.membranes === 'intact' ? { ...fields, ruptureAt: undefined } : fields,
    )
    .refine(
      ({ fetusCount = 1 }) => fetusCount >= fewestFetuses,
      validationError('fewer_fetuses_than_recorded', 'fetusCount'),
    )
    .refine(isPossibleParity, validationError('births_exceed_pregnancies', 'gravida'))
    .refine(
      ({ membranes, ruptureAt }) => membranes === 'intact' || ruptureAt,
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
