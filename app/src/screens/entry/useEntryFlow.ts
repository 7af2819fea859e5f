import { isAhead } from '@lahira/domain';
import { useState } from 'react';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useSave } from '@hooks/queries/useSave';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import type { InputValues } from '@observations/inputs';
import { stepsOf, type EntryFlow, type Step } from './steps';
import { useDuplicates } from './useDuplicates';
import { useFlowTime } from './useFlowTime';
import { useRecordEntry, type Recorded } from './useRecordEntry';

/** Where she is in a flow of sheets, and what Save, Skip and Undo do there. */
export function useEntryFlow(labour: LocalLabour, flow: EntryFlow, close: () => void) {
  const { sync } = useSession();
  const { now } = useServices();
  const { words } = useLocale();
  const { guardAgainstDoubleTap } = useOverlays();
  const { offerUndo } = useSave(labour.case.id);
  const assessment = useAssessment(labour);
  const record = useRecordEntry(labour);
  const duplicates = useDuplicates(labour);

  const [steps] = useState(() => stepsOf(flow, labour, assessment, now()));
  const [position, setPosition] = useState(0);
  const { time, chooseTime, resume, offerNextColumn } = useFlowTime(labour.case);
  const [saves, setSaves] = useState<(Recorded & { position: number })[]>([]);
  const lastSave = saves.at(-1);

  /** The whole flow goes to the server in one request, as the sheet closes. */
  function finish(last: Recorded | undefined = lastSave): void {
    close();
    if (last) {
      offerUndo(words.entry.saved(last.description), last);
      sync.syncNow();
    }
  }

  async function moveOn(last?: Recorded): Promise<void> {
    guardAgainstDoubleTap();
    if ((position + 1) % steps.length > 0) {
      setPosition(position + 1);
    } else if (await offerNextColumn((last ?? lastSave)?.time === time)) {
      setPosition(position + 1);
    } else {
      finish(last);
    }
  }

  async function save(step: Step, values: InputValues): Promise<void> {
    const resumed = await resume();
    const recorded = resumed ? await record(step, values, resumed.time) : undefined;
    if (!recorded) {
      return;
    }
    if (await duplicates.dropsAsDuplicate(recorded.first)) {
      await moveOn();
      return;
    }
    // A full exam has one time. So has any flow whose time she gave in place of a wrong clock.
    if (flow === 'fullExam' || isAhead(recorded.time, now())) {
      chooseTime(recorded.time);
    }
    setSaves([...saves, { ...recorded, position }]);
    await moveOn(recorded);
  }

  async function undo(): Promise<void> {
    if (lastSave) {
      await lastSave.undo();
      guardAgainstDoubleTap();
      setSaves(saves.slice(0, -1));
      setPosition(lastSave.position);
      if (time !== undefined) {
        chooseTime(lastSave.time);
      }
    }
  }

  return { steps, position, time, lastSave, chooseTime, save, skip: moveOn, undo, finish };
}
