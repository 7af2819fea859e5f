import { FakeUncaughtErrors } from '@lahira/app/test/fakeUncaughtErrors';
import type { UncaughtErrors } from '@services/uncaughtErrors';

export function browserUncaughtErrors(): UncaughtErrors {
  const errors = new FakeUncaughtErrors();
  addEventListener('error', ({ error }) => errors.raise('uncaught error', error));
  addEventListener('unhandledrejection', ({ reason }) =>
    errors.raise('unhandled rejection', reason),
  );
  return errors;
}
