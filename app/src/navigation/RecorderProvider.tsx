import { useMemo, type PropsWithChildren } from 'react';
import { RecorderContext } from '@context/RecorderContext';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAuth } from '@hooks/useAuth';
import { useFacility } from '@hooks/useFacility';
import { isShared } from '@session/roster';

export function RecorderProvider({ children }: PropsWithChildren) {
  const auth = useAuth();
  const facility = useFacility();
  const { me } = useColleagues();
  const hasOtherFacility = auth.signIns.some((signIn) => signIn.facility.id !== facility.id);
  const name = isShared(auth) ? me.name : undefined;
  const facilityName = hasOtherFacility ? facility.name : undefined;
  const recorder = useMemo(() => ({ name, facilityName }), [name, facilityName]);
  return <RecorderContext value={recorder}>{children}</RecorderContext>;
}
