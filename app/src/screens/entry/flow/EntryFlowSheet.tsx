import { Notice } from '@components/ui/Notice';
import type { LocalLabour } from '@db/localLabour';
import { useKeepScreenOn } from '@hooks/useKeepScreenOn';
import { useLocale } from '@hooks/useLocale';
import { EntrySheet } from '../sheet/EntrySheet';
import { LastSave } from './LastSave';
import type { EntryFlow } from '../steps';
import { useEntryFlow } from './useEntryFlow';

interface Props {
  labour: LocalLabour;
  flow: EntryFlow;
  /** The id of the unsaved entry for which the sheet opens again. */
  reopenedId?: string;
  close(): void;
}

/** New entries, one type at a time. Each is stored at once and brings the next. */
export function EntryFlowSheet({ labour, flow, reopenedId, close }: Props) {
  const { words } = useLocale();
  const { place, sheetNumber, isRoundOrExam, time, lastSave, restored, ...actions } = useEntryFlow(
    labour,
    flow,
    close,
    reopenedId,
  );
  useKeepScreenOn(isRoundOrExam);
  const { steps, index } = place;
  const step = steps[index];
  if (!step) {
    return null;
  }
  const hasSeveralSteps = steps.length > 1;
  return (
    <EntrySheet
      key={sheetNumber}
      labour={labour}
      step={step}
      progress={hasSeveralSteps ? `${index + 1}/${steps.length}` : undefined}
      time={time}
      restored={restored}
      needsNoSave={isRoundOrExam ? actions.needsNoSave : undefined}
      onChange={actions.keepTyped}
      onChooseTime={actions.chooseTime}
      onOpenDrip={actions.openDrip}
      onSave={actions.save}
      onSkip={isRoundOrExam || hasSeveralSteps || lastSave ? actions.skip : undefined}
      onClose={() => actions.finish()}>
      {restored && <Notice message={words.unsavedForm.restored} />}
      {lastSave && <LastSave labour={labour} saved={lastSave} onUndo={actions.undo} />}
      {!lastSave && isRoundOrExam && (
        <Notice
          isCompact
          variant="neutral"
          message={place.isRedo ? words.entry.undone : words.entry.savesItself}
        />
      )}
    </EntrySheet>
  );
}
