import { caseFieldsSchema, isAhead, minuteOf, problem, type CaseFields } from '@lahira/domain';

const admissionFieldsSchema = caseFieldsSchema.omit({ deleted: true });

interface Bounds {
  now(): number;
  /** She cannot have been admitted after her own first entry. */
  firstEntryAt?: number;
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
export function admissionSchema({ now, firstEntryAt = Infinity }: Bounds) {
  const hasCome = (time?: string) => time === undefined || !isAhead(Date.parse(time), now());
  return admissionFieldsSchema
    .overwrite((fields) =>
      fields.membranes === 'intact' ? { ...fields, ruptureAt: undefined } : fields,
    )
    .refine(isPossibleParity, problem('births_exceed_pregnancies', 'gravida'))
    .refine(
      ({ membranes, ruptureAt }) => membranes === 'intact' || ruptureAt,
      problem('required', 'ruptureAt'),
    )
    .refine(({ ruptureAt }) => hasCome(ruptureAt), problem('time_ahead', 'ruptureAt'))
    .refine(({ painsSince }) => hasCome(painsSince), problem('time_ahead', 'painsSince'))
    .refine(({ admittedAt }) => hasCome(admittedAt), problem('time_ahead', 'admittedAt'))
    .refine(
      ({ admittedAt }) => minuteOf(admittedAt) <= firstEntryAt,
      problem('time_after_first_entry', 'admittedAt'),
    );
}
