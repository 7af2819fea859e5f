import type { ErrorLog } from '@errors/createErrorLog';
import type { DeviceServices } from '@services/deviceServices';
import { createClock, type Clock } from './createClock';

/** The phone's services as the app uses them: `now` gives the true time. */
export interface AppServices extends DeviceServices {
  clock: Clock;
}

export function withTrueTime<Device extends DeviceServices>(
  device: Device,
  errorLog: ErrorLog,
): Device & AppServices {
  const clock = createClock(device, errorLog);
  return { ...device, clock, now: clock.now };
}
