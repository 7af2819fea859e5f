import { hasPatients, isOnDuty, type Labour } from '@lahira/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@api/queryKeys';
import { useSession } from '@context/SessionContext';
import { markOffDuty, markOnDuty, readOffDutyIds } from '@db/offDuty';
import type { Statement } from '@services/database';
import { useColleagues } from './useColleagues';

/** Whether the member in front is on duty, given the active labours. */
export function useDuty(labours: Labour[]) {
  const { db, reminders } = useSession();
  const queryClient = useQueryClient();
  const { me, members } = useColleagues();
  const { data: offDutyIds = [] } = useQuery({
    queryKey: queryKeys.offDutyIds,
    queryFn: () => readOffDutyIds(db),
  });

  async function change(statement: Statement): Promise<void> {
    await db.batch([statement]);
    await reminders.plan();
    await queryClient.invalidateQueries({ queryKey: queryKeys.offDutyIds });
  }

  return {
    isOnDuty: isOnDuty(me.id, offDutyIds, labours, members),
    hasWomen: hasPatients(me.id, labours, members),
    goOff: () => change(markOffDuty(me.id)),
    goOn: () => change(markOnDuty(me.id)),
  };
}
