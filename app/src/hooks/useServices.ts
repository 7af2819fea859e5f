import type { AppServices } from '@clock/withTrueTime';
import { useAppContext } from '@context/AppContext';

export function useServices(): AppServices {
  return useAppContext().services;
}
