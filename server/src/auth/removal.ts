import { DAY } from '@lahira/domain';
import { ApiError } from '../http/ApiError';

const MAY_PUSH_AFTER_REMOVAL_FOR = 30 * DAY;

/** Whether her phone may still send what it recorded before it learned of the removal. */
export function mayStillPush(removedAt: Date, now: number): boolean {
  return now - removedAt.getTime() < MAY_PUSH_AFTER_REMOVAL_FOR;
}

/** Leaving has the same code, because it is the only one on which version 1 erases a phone. */
export function memberRemovedError(hasLeft: boolean | null): ApiError {
  return new ApiError('member_removed', { fields: hasLeft ? { hasLeft } : undefined });
}
