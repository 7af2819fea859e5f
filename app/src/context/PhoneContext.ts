import type { StoreApi } from 'zustand';
import { createFileSharer, type FileSharer } from '@documents/createFileSharer';
import type { DeviceServices } from '@services/deviceServices';
import { createSessionStore, type Session } from '@session/createSessionStore';
import { createOverlayStore, type Overlays } from '@store/createOverlayStore';
import { createPreferenceStore, type PreferenceState } from '@store/createPreferenceStore';
import { requiredContext } from './requiredContext';

/** Made once for each `App`, not for each module, so that a test can run several phones. */
export interface Phone {
  services: DeviceServices;
  session: StoreApi<Session>;
  preferences: StoreApi<PreferenceState>;
  overlays: StoreApi<Overlays>;
  shareFile: FileSharer;
}

export function createPhone(services: DeviceServices): Phone {
  const overlays = createOverlayStore();
  return {
    services,
    session: createSessionStore(services),
    preferences: createPreferenceStore(services.settings),
    overlays,
    shareFile: createFileSharer(services, overlays.getState().showFailure),
  };
}

export const [PhoneContext, usePhone] = requiredContext<Phone>('The phone');
