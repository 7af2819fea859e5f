import { CARE_ACTIONS, type Entry } from '@lahira/domain';
import { TileGrid } from '@components/ui/Tile';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { actionDraft } from './actionDraft';
import { RecordNowTile } from './RecordNowTile';

/** An action that is in the log is ticked, also if a colleague recorded it. */
export function ActionTiles({ labour, log }: LabourProps & { log: Entry[] }) {
  const { words } = useLocale();
  return (
    <TileGrid title={words.emergency.actions}>
      {CARE_ACTIONS.map((action) => {
        const isDone = log.some(
          ({ entity, record }) => entity === 'note' && record.action === action,
        );
        return (
          <RecordNowTile
            key={action}
            labour={labour}
            label={words.careActions[action]}
            variant={isDone ? 'soft' : 'neutral'}
            isDone={isDone}
            draftAt={(time) => actionDraft(action, time, words)}
          />
        );
      })}
    </TileGrid>
  );
}
