import { usePhone } from '@context/PhoneContext';
import type { DeviceServices } from '@services/deviceServices';

export function useServices(): DeviceServices {
  return usePhone().services;
}
