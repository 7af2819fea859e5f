import { ApiError } from '../http/ApiError';

/** Leaving has the same code, because it is the only one on which version 1 erases a phone. */
export function memberRemovedError(hasLeft: boolean | null): ApiError {
  return new ApiError('member_removed', { fields: hasLeft ? { hasLeft } : undefined });
}
