import { z } from 'zod';
import { readTypedNumber } from './typedNumber';

/** A form's text box for a record's number field. */
export function typedNumber<Field extends z.ZodType>(
  field: Field,
): z.ZodType<z.output<Field>, string> {
  return z.preprocess(readTypedNumber, field) as z.ZodType<z.output<Field>, string>;
}

/** A form's text box, time or choice for a record's field: left blank, it holds nothing. */
export function blankable<Field extends z.ZodType>(
  field: Field,
): z.ZodType<z.output<Field>, string> {
  const unlessBlank = (typed: string) => (typed.trim() === '' ? undefined : typed);
  return z.preprocess(unlessBlank, field) as z.ZodType<z.output<Field>, string>;
}
