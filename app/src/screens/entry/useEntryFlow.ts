import { isAhead, MINUTE } from '@lahira/domain';
import { useState } from 'react';
import { useSession } from '@context/SessionContext';
import type { LocalLabour } from '@db/localLabour';
import { useSave } from '@hooks/queries/useSave';
import { useDialogs } from '@components/ui/useDialogs';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import type { InputValues } from '@observations/inputs';
import { describeCase } from '@text/describeCase';
import { stepsOf, type EntryFlow, type Step } from './steps';
import { useRecordEntry, type Recorded } from './useRecordEntry';

const PAPER_COLUMN = 30 * MINUTE;

/** Where she is in a flow of sheets, and what Save, Skip and Undo do there. */
export function useEntryFlow(labour: LocalLabour, flow: EntryFlow, close: () => void) {
  const { sync } = useSession();
  const { now } = useServices();
  const { words, format } = useLocale();
  const { guardAgainstDoubleTap } = useOverlays();
  const { offerUndo } = useSave(labour.case.id);
  const assessment = useAssessment(labour);
  const record = useRecordEntry(labour);
  const dialogs = useDialogs();

  const [steps] = useState(() => stepsOf(flow, labour, assessment, now()));
  const [position, setPosition] = useState(0);
  const [time, chooseTime] = useState<number>();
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

  /** When she has set a time well in the past, she is probably copying paper notes. */
  async function copiesNextColumn(copied: number): Promise<boolean> {
    return (
      now() - copied > PAPER_COLUMN + 5 * MINUTE &&
      dialogs.confirm({
        title: words.entry.copyOnTitle,
        subtitle: describeCase(labour.case, words),
        message: words.entry.copyOnMessage(format.moment(copied, now())),
        yes: words.entry.copyOn(format.clock(copied + PAPER_COLUMN)),
        no: words.common.done,
      })
    );
  }

  async function moveOn(last?: Recorded): Promise<void> {
    guardAgainstDoubleTap();
    if ((position + 1) % steps.length > 0) {
      setPosition(position + 1);
    } else if (time !== undefined && (await copiesNextColumn(time))) {
      chooseTime(time + PAPER_COLUMN);
      setPosition(position + 1);
    } else {
      finish(last);
    }
  }

  async function save(step: Step, values: InputValues): Promise<void> {
    const recorded = await record(step, values, time);
    if (!recorded) {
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
