/** The least that an admission needs. */
export const CASE_FIELDS = {
  patientName: 'Siti Aminah',
  age: 26,
  gravida: 2,
  para: 1,
  gestationWeeks: 39,
  membranes: 'intact',
} as const;
