import type { StoreApi } from 'zustand';
import { withTrueTime, type AppServices } from '@clock/withTrueTime';
import { createFileSharer, type FileSharer } from '@documents/createFileSharer';
import { createErrorLog, type ErrorLog } from '@errors/createErrorLog';
import type { DeviceServices } from '@services/deviceServices';
import { createAuthStore, type AuthState } from '@store/createAuthStore';
import { createOverlayStore, type Overlays } from '@store/createOverlayStore';
import { createPreferenceStore, type PreferenceState } from '@store/createPreferenceStore';
import { requiredContext } from './requiredContext';

/** Made once for each `App`, not for each module, so that a test can run several phones. */
export interface AppContextValue {
  services: AppServices;
  errorLog: ErrorLog;
  auth: StoreApi<AuthState>;
  preferences: StoreApi<PreferenceState>;
  overlays: StoreApi<Overlays>;
  shareFile: FileSharer;
}

export function createAppContext(device: DeviceServices): AppContextValue {
  const errorLog = createErrorLog(device);
  const services = withTrueTime(device, errorLog);
  services.uncaughtErrors.setHandler(errorLog.record);
  const overlays = createOverlayStore(errorLog);
  const auth = createAuthStore(services, errorLog);
  // A sheet cannot be drawn without its session, so it must close before the next render.
  auth.subscribe(({ session }, before) => {
    if (session !== before.session) {
      overlays.getState().closeAllSheets();
    }
  });
  return {
    services,
    errorLog,
    auth,
    preferences: createPreferenceStore(services.settings),
    overlays,
    shareFile: createFileSharer(services, overlays.getState().showError),
  };
}

export const [AppContext, useAppContext] = requiredContext<AppContextValue>('AppContext');
