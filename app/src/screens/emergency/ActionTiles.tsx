import type { Entry } from '@lahira/domain';
import { TileGrid } from '@components/ui/Tile';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { actionChoicesOf, recordsChoice } from './actionChoices';
import { actionDraft } from './actionDraft';
import { RecordNowTile } from './RecordNowTile';

/** An action that is in the log is ticked, also if a colleague recorded it. */
export function ActionTiles({ labour, log }: LabourProps & { log: Entry[] }) {
  const { words } = useLocale();
  return (
    <TileGrid title={words.emergency.actions}>
      {actionChoicesOf(labour, words).map((choice) => {
        const isDone = log.some(
          ({ entity, record }) => entity === 'note' && recordsChoice(record, choice, labour),
        );
        return (
          <RecordNowTile
            key={choice.label}
            labour={labour}
            label={choice.label}
            variant={isDone ? 'soft' : 'neutral'}
            isDone={isDone}
            draftAt={(time) => actionDraft(choice, time)}
          />
        );
      })}
    </TileGrid>
  );
}
