import { at } from '@lahira/domain/test/labours';
import { closingSchema, closingValues } from '@screens/closeCase/closing';
import { ENGLISH } from './documentDataOf';

/** Submits Close case at 12:00 with this outcome, and with these changes to the form's parts. */
export function submitClosing(labour, mode, changes?) {
  const values = closingValues(labour, ENGLISH.format);
  const outcome = { ...values.outcome, mode, ...changes?.outcome };
  return closingSchema(labour, () => at('12:00'), outcome).safeParse({
    outcome,
    admission: { ...values.admission, ...changes?.admission },
    babies: values.babies.map((baby, index) => ({ ...baby, ...changes?.babies?.[index] })),
  });
}

export const errorsOf = ({ error }) =>
  error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
