import { z } from 'zod';

/** An ICD-10 code with WHO's English title and a model-written Indonesian one. */
export const diagnosisSchema = z.object({
  code: z.string(),
  title: z.string(),
  titleId: z.string(),
});

export type Diagnosis = z.output<typeof diagnosisSchema>;
