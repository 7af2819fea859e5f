import { withTrueTime, type AppServices } from '@clock/withTrueTime';
import { createFileSharer, type FileSharer } from '@documents/createFileSharer';
import { createErrorLog, type ErrorLog } from '@errors/createErrorLog';
import type { DeviceServices } from '@services/deviceServices';
import { createStores, type Stores } from '@store/createStores';
import { syncInBackground } from '@store/syncInBackground';
import { requiredContext } from './requiredContext';

/** Made once by the entry point. The screens and the background task share it, whichever starts first. */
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
  const logFailure = (error: unknown) => errorLog.record('background', error);
  services.background
    .register(() => syncInBackground(stores, services.clock).catch(logFailure))
    .catch(logFailure);
  return {
    ...stores,
    services,
    errorLog,
    shareFile: createFileSharer(services, stores.overlays.getState().showError),
  };
}

export const [AppContext, useAppContext] = requiredContext<AppContextValue>('AppContext');
