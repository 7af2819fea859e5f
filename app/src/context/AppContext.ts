import { withTrueTime, type AppServices } from '@clock/withTrueTime';
import { createFileSharer, type FileSharer } from '@documents/createFileSharer';
import { createErrorLog, type ErrorLog } from '@errors/createErrorLog';
import type { DeviceServices } from '@services/deviceServices';
import { createStores, type Stores } from '@store/createStores';
import { requiredContext } from './requiredContext';

/** Made once for each `App`, not for each module, so that a test can run several phones. */
export interface AppContextValue extends Stores {
  services: AppServices;
  errorLog: ErrorLog;
  shareFile: FileSharer;
}

export function createAppContext(device: DeviceServices): AppContextValue {
  const errorLog = createErrorLog(device);
  const services = withTrueTime(device, errorLog);
  services.uncaughtErrors.setHandler(errorLog.record);
  const stores = createStores(services, errorLog);
  return {
    ...stores,
    services,
    errorLog,
    shareFile: createFileSharer(services, stores.overlays.getState().showError),
  };
}

export const [AppContext, useAppContext] = requiredContext<AppContextValue>('AppContext');
