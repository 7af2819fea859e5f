import { assessLabour, type Assessment } from '@lahira/domain';
import type { LocalLabour } from './localLabour';

const lastAssessed = new WeakMap<LocalLabour, { now: number; assessment: Assessment }>();

/** Cached, because the list, the chart's screen, a sheet and the reminders all need the same one. */
export function assessmentOf(labour: LocalLabour, now: number): Assessment {
  const last = lastAssessed.get(labour);
  const assessment =
    last?.now === now ? last.assessment : assessLabour(labour, now, labour.withServerCopies);
  lastAssessed.set(labour, { now, assessment });
  return assessment;
}
