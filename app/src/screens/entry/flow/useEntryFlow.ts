import { isAhead, type Due } from '@lahira/domain';
import { useState } from 'react';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useReadLabour } from '@hooks/queries/useReadLabour';
import { useSave } from '@hooks/queries/useSave';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import type { InputValues } from '@observations/inputs';
import { isObservationKind } from '../inputs';
import { columnSteps, isPaperTime, nextColumn } from './paperColumns';
import { roundStepsFor, stepsOf, withLaterSteps, type EntryFlow, type Step } from '../steps';
import { useDuplicates } from '../questions/useDuplicates';
import { useFlowTime } from './useFlowTime';
import { useIsRoutine } from './useIsRoutine';
import { useUnsavedEntry } from './useUnsavedEntry';
import { useRecordEntry, type Recorded } from '../useRecordEntry';

interface Place {
  /** The sheets of this round, or of this column of her paper notes. */
  steps: Step[];
  index: number;
  skipped: Due[];
  /** She came back to this sheet with Undo. */
  isRedo?: boolean;
}

/** Where she is in a flow of sheets, and what Save, Skip and Undo do there. */
export function useEntryFlow(
  labour: LocalLabour,
  flow: EntryFlow,
  close: () => void,
  reopenedId?: string,
) {
  const { sync, user } = useSession();
  const { now } = useServices();
  const { words } = useLocale();
  const { guardAgainstDoubleTap } = useOverlays();
  const { offerUndo } = useSave(labour.case.id);
  const readLabour = useReadLabour(labour.case.id);
  const assessment = useAssessment(labour);
  const record = useRecordEntry(labour);
  const duplicates = useDuplicates(labour);
  const isRoutine = useIsRoutine(labour);
  const { time, ...flowTime } = useFlowTime(labour.case);

  const [liveSteps] = useState(() =>
    flow === 'round'
      ? roundStepsFor(user.id, labour, assessment, now())
      : stepsOf(flow, labour, assessment, now()),
  );
  const [place, setPlace] = useState<Place>({ steps: liveSteps, index: 0, skipped: [] });
  const [sheetNumber, setSheetNumber] = useState(1);
  const [saves, setSaves] = useState<(Recorded & { place: Place })[]>([]);
  const stepInHand = place.steps[place.index];
  const unsavedEntry = useUnsavedEntry({
    caseId: labour.case.id,
    step: stepInHand,
    reopenedId,
    time,
    followsClock: flowTime.followsClock,
    restoreTime: flowTime.restoreTime,
  });
  const lastSave = saves.at(-1);
  const isRoundOrExam = flow === 'round' || flow === 'fullExam';

  function goTo(next: Place): void {
    guardAgainstDoubleTap();
    flowTime.setEnteredAt(undefined);
    setPlace(next);
    setSheetNumber(sheetNumber + 1);
  }

  /** The whole flow goes to the server in one request, as the sheet closes. */
  function finish(last: Recorded | undefined = lastSave): void {
    unsavedEntry.forget();
    close();
    if (last) {
      offerUndo(words.entry.saved(last.description), last);
      sync.syncNow();
    }
  }

  /** The sheets of her paper's next column, if she is copying and wants to go on. */
  async function askForNextColumn(skipped: Due[], last?: Recorded): Promise<Step[] | undefined> {
    if (time === undefined || !flowTime.isCopying) {
      return undefined;
    }
    const stored = (await readLabour()) ?? labour;
    const next = nextColumn(time, now(), (column) =>
      isRoundOrExam ? columnSteps(stored, column, skipped) : liveSteps,
    );
    if (next && (await flowTime.offerNextColumn(time, next.time, last?.time === time))) {
      return next.steps;
    }
    return undefined;
  }

  async function moveOn(skipped: Due[], last: Recorded | undefined = lastSave): Promise<void> {
    if (place.index + 1 < place.steps.length) {
      goTo({ steps: place.steps, index: place.index + 1, skipped });
      return;
    }
    const steps = await askForNextColumn(skipped, last);
    if (steps) {
      goTo({ steps, index: 0, skipped });
    } else {
      finish(last);
    }
  }

  async function save(step: Step, values: InputValues): Promise<void> {
    const resumed = await flowTime.resume();
    const recorded = resumed ? await record(step, values, resumed.time) : undefined;
    if (!recorded) {
      return;
    }
    unsavedEntry.forget();
    if (await duplicates.dropsAsDuplicate(recorded.first)) {
      await moveOn(place.skipped);
      return;
    }
    // A full exam has one time. So has any flow whose time she gave in place of a wrong clock.
    if (flow === 'fullExam' || isAhead(recorded.time, now())) {
      flowTime.chooseTime(recorded.time);
    }
    setSaves([...saves, { ...recorded, place }]);
    await moveOn(place.skipped, recorded);
  }

  function skip({ kind, fetus = 1 }: Step): Promise<void> {
    unsavedEntry.forget();
    const skipped = isObservationKind(kind) ? [{ type: kind, fetus, at: time ?? now() }] : [];
    return moveOn([...place.skipped, ...skipped]);
  }

  async function undo(): Promise<void> {
    if (lastSave) {
      await lastSave.undo();
      unsavedEntry.forget();
      setSaves(saves.slice(0, -1));
      goTo({ ...lastSave.place, isRedo: true });
      if (time !== undefined) {
        flowTime.chooseTime(lastSave.time);
      }
    }
  }

  /** The rest of a round follows the time that she picks. The sheet in hand stays, with its values. */
  function chooseTime(picked?: number): void {
    flowTime.chooseTime(picked);
    if (flow === 'round') {
      const isFromPaper = picked !== undefined && isPaperTime(picked, now());
      const wanted = isFromPaper ? columnSteps(labour, picked, []) : liveSteps;
      const soFar = place.steps.slice(0, place.index + 1);
      setPlace({ ...place, steps: withLaterSteps(soFar, wanted), skipped: [] });
    }
  }

  function keepTyped(values: InputValues): void {
    unsavedEntry.keep(values);
    if (stepInHand && isObservationKind(stepInHand.kind)) {
      flowTime.setEnteredAt(now());
    }
  }

  /** Oxytocin from the list of drugs leads to the drip's own sheet. */
  function openDrip(): void {
    unsavedEntry.forget();
    goTo({ steps: [{ kind: 'oxytocin' }], index: 0, skipped: place.skipped });
  }

  const needsNoSave = (step: Step, values: InputValues) =>
    !place.isRedo && !flowTime.isPaused() && isRoutine(step, values, time);

  return {
    place,
    sheetNumber,
    isRoundOrExam,
    time,
    lastSave,
    restored: unsavedEntry.restored,
    keepTyped,
    chooseTime,
    openDrip,
    needsNoSave,
    save,
    skip,
    undo,
    finish,
  };
}
