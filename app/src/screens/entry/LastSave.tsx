import { useEffect } from 'react';
import { Notice } from '@components/ui/Notice';
import { warningLook } from '@components/warningLook';
import { useWard } from '@context/WardContext';
import type { LocalLabour } from '@db/localLabour';
import { useAction } from '@hooks/useAction';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { titleOfWarning } from '@i18n/describeWarning';
import type { Recorded } from './useRecordEntry';

interface Props {
  labour: LocalLabour;
  saved: Recorded;
  onUndo(): Promise<void>;
}

/** What the sheet before this one stored, with its warning if it raised one. */
export function LastSave({ labour, saved, onUndo }: Props) {
  const { words } = useLocale();
  const { sync } = useWard();
  const undo = { label: words.common.undo, onPress: useAction(onUndo).run };
  const warning = useJudgement(labour).warnings.find(
    ({ state, findings }) =>
      state === 'open' && findings.some(({ id }) => id === saved.first.record.id),
  );
  const hasWarned = warning !== undefined;

  // Her colleagues should not have to wait for the end of the chain to hear of it.
  useEffect(() => {
    if (hasWarned) {
      sync.syncNow();
    }
  }, [hasWarned, sync]);

  return warning ? (
    <Notice
      {...warningLook(warning)}
      message={`${titleOfWarning(warning, words)}: ${saved.description}`}
      action={undo}
    />
  ) : (
    <Notice
      tone="calm"
      icon="ticked"
      message={words.entry.saved(saved.description)}
      action={undo}
    />
  );
}
