import type { LocalLabour } from '@db/localLabour';
import { EntrySheet } from './EntrySheet';
import { LastSave } from './LastSave';
import type { EntryFlow } from './steps';
import { useEntryFlow } from './useEntryFlow';

interface Props {
  labour: LocalLabour;
  flow: EntryFlow;
  close(): void;
}

/** New entries, one type at a time. Each Save stores its type at once and brings the next. */
export function EntryFlowSheet({ labour, flow, close }: Props) {
  const { steps, position, time, lastSave, chooseTime, save, skip, undo, finish } = useEntryFlow(
    labour,
    flow,
    close,
  );
  const index = position % steps.length;
  const step = steps[index];
  const hasSeveralSteps = steps.length > 1;

  return (
    step && (
      <EntrySheet
        key={position}
        labour={labour}
        step={step}
        progress={hasSeveralSteps ? `${index + 1}/${steps.length}` : undefined}
        time={time}
        onChooseTime={chooseTime}
        onSave={save}
        onSkip={hasSeveralSteps || lastSave ? () => skip() : undefined}
        onClose={() => finish()}>
        {lastSave && <LastSave labour={labour} saved={lastSave} onUndo={undo} />}
      </EntrySheet>
    )
  );
}
