import { useAppContext } from '@context/AppContext';
import type { DeviceServices } from '@services/deviceServices';

export function useServices(): DeviceServices {
  return useAppContext().services;
}
