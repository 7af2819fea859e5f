import type { Facility } from '@lahira/domain';
import { useStore } from 'zustand';
import { useSession } from '@context/SessionContext';

export function useFacility(): Facility {
  return useStore(useSession().facility);
}
