import { compact } from './compact';

/** Undefined if none of the times is known. */
export function earliest(times: (number | undefined)[]): number | undefined {
  const known = compact(times);
  return known.length > 0 ? Math.min(...known) : undefined;
}
