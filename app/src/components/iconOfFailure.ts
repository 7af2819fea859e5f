import type { AppErrorCode } from '@errors/AppError';
import type { IconName } from '@theme/icons';

export function iconOfFailure(code: AppErrorCode): IconName {
  return code === 'unreachable' ? 'offline' : 'notice';
}
