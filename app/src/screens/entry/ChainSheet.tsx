import type { LocalLabour } from '@db/localLabour';
import { EntrySheet } from './EntrySheet';
import { LastSave } from './LastSave';
import type { Chain } from './steps';
import { useEntryChain } from './useEntryChain';

interface Props {
  labour: LocalLabour;
  chain: Chain;
  close(): void;
}

/** New entries, one type at a time. Each Save stores its type at once and brings the next. */
export function ChainSheet({ labour, chain, close }: Props) {
  const { steps, position, time, lastSave, chooseTime, save, skip, undo, finish } = useEntryChain(
    labour,
    chain,
    close,
  );
  const index = position % steps.length;
  const step = steps[index];
  const isChained = steps.length > 1;

  return (
    step && (
      <EntrySheet
        key={position}
        labour={labour}
        step={step}
        progress={isChained ? `${index + 1}/${steps.length}` : undefined}
        time={time}
        onChooseTime={chooseTime}
        onSave={(typed) => save(step, typed)}
        onSkip={isChained || lastSave ? () => skip() : undefined}
        onClose={() => finish()}>
        {lastSave && <LastSave labour={labour} saved={lastSave} onUndo={undo} />}
      </EntrySheet>
    )
  );
}
