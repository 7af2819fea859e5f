import type { FacilityDetails, Profile } from '@lahira/domain';
import { changeFacility, changeProfile } from '@api/services/facilityApi';
import { useSession } from '@context/SessionContext';

/** Each saves on the server. The sync that follows brings the change to this phone's screens. */
export function useSaveDetails() {
  const { client, sync } = useSession();
  return {
    async saveProfile(profile: Profile): Promise<void> {
      await changeProfile(client, profile);
      await sync.syncNow();
    },
    async saveFacility(details: FacilityDetails): Promise<void> {
      await changeFacility(client, details);
      await sync.syncNow();
    },
  };
}
