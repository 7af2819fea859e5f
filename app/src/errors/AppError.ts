import type { ErrorCode } from '@lahira/domain';

export type AppErrorCode =
  | ErrorCode
  | 'unreachable'
  | 'case_closed'
  | 'entries_waiting'
  | 'in_practice'
  | 'not_saved'
  | 'not_shared'
  | 'needs_update'
  | 'unexpected';

/** An error that the app has words for. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, cause?: unknown) {
    super(code, { cause });
    this.name = 'AppError';
    this.code = code;
  }
}

export function errorCodeOf(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
