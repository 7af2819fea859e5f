import { mayReopen } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useNow } from '@hooks/useNow';
import { useOverlays } from '@hooks/useOverlays';
import { ReopenSheet } from './ReopenSheet';

/** Opens the sheet that reopens a case or resumes her care. Undefined if she may no longer do so. */
export function useReopen(labour: LocalLabour): (() => void) | undefined {
  const { me } = useColleagues();
  const { openSheet } = useOverlays();
  const now = useNow();
  if (!mayReopen(me, labour, now)) {
    return undefined;
  }
  return () => openSheet((close) => <ReopenSheet labour={labour} close={close} />);
}
