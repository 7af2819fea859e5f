import type { ValidationCode } from '@lahira/domain';
import type { z } from 'zod';

/** In a schema's `superRefine`, shows the error beside the field. With no error it does nothing. */
export function refuseField(
  context: z.RefinementCtx,
  path: (string | number)[],
  error: ValidationCode | undefined,
): void {
  if (error) {
    context.addIssue({ code: 'custom', message: error, path });
  }
}
