import { useAppContext } from '@context/AppContext';
import type { ErrorLog } from '@errors/createErrorLog';

export function useErrorLog(): ErrorLog {
  return useAppContext().errorLog;
}
