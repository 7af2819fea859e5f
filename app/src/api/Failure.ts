import type { ErrorCode } from '@lahira/domain';

export type FailureCode =
  ErrorCode | 'unreachable' | 'case_closed' | 'not_saved' | 'not_shared' | 'unexpected';

/** An error that the app has words for. */
export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'unexpected';
}
