import { splitByBaby } from '@lahira/domain';
import { useEffect } from 'react';
import { Notice } from '@components/ui/Notice';
import { warningAppearance } from '@components/warningAppearance';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useAction } from '@hooks/useAction';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { titleOfWarning } from '@text/describeWarning';
import type { Recorded } from '../useRecordEntry';

interface Props {
  labour: LocalLabour;
  saved: Recorded;
  onUndo(): Promise<void>;
}

/** What the sheet before this one stored, with its warning if it raised one. */
export function LastSave({ labour, saved, onUndo }: Props) {
  const { words } = useLocale();
  const { sync } = useSession();
  const undo = { label: words.common.undo, onPress: useAction(onUndo).run };
  const warning = useAssessment(labour)
    .warnings.flatMap(splitByBaby)
    .find(
      ({ state, findings }) =>
        state === 'open' && findings.some(({ id }) => id === saved.first.record.id),
    );
  const hasWarned = warning !== undefined;

  // Her colleagues should not have to wait for the end of the flow to hear of it.
  useEffect(() => {
    if (hasWarned) {
      sync.syncNow();
    }
  }, [hasWarned, sync]);

  return warning ? (
    <Notice
      isCompact
      {...warningAppearance(warning)}
      message={`${titleOfWarning(warning, words)}: ${saved.description}`}
      action={undo}
    />
  ) : (
    <Notice
      isCompact
      variant="soft"
      icon="ticked"
      message={words.entry.saved(saved.description)}
      action={undo}
    />
  );
}
