import { BYTES_PER_CALL } from '@lahira/domain';
import { TIME_OUT } from '@api/client';
import { errorCodeOf } from '@errors/AppError';

export interface ByteBudget {
  /** What the next call may carry, both ways together. */
  bytes(): number;
  /** Makes the call, and learns from it how much the link can carry. */
  measure<Reply>(call: () => Promise<Reply>): Promise<Reply>;
}

/** Still enough for a round of readings in one call. */
const MIN_BYTES = 3_000;
const QUICK_CALL = TIME_OUT / 4;

export function createByteBudget(now: () => number): ByteBudget {
  let bytes = BYTES_PER_CALL;
  return {
    bytes: () => bytes,
    async measure(call) {
      const startedAt = now();
      try {
        const reply = await call();
        if (now() - startedAt < QUICK_CALL) {
          bytes = Math.min(bytes * 2, BYTES_PER_CALL);
        }
        return reply;
      } catch (error) {
        // Not only a time-out: a weak link also drops a call that is too long for it.
        if (errorCodeOf(error) === 'unreachable') {
          bytes = Math.max(bytes / 2, MIN_BYTES);
        }
        throw error;
      }
    },
  };
}
