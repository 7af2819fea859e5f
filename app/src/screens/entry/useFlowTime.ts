import { MINUTE, type Case } from '@lahira/domain';
import { useState } from 'react';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';

const PAPER_COLUMN = 30 * MINUTE;

/** An examination that takes longer than this was interrupted. */
const LONGEST_EXAM = 15 * MINUTE;

/** The time that a flow of sheets shares, and the questions that move it on. Undefined means now. */
export function useFlowTime(caseRecord: Case) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const dialogs = useDialogs();
  const [chosen, setChosen] = useState<{ time: number; chosenAt: number }>();
  const subtitle = describeCase(caseRecord, words);
  // When she has set a time well in the past, she is probably copying paper notes.
  const isCopying =
    chosen !== undefined && chosen.chosenAt - chosen.time > PAPER_COLUMN + 5 * MINUTE;

  function chooseTime(time?: number): void {
    setChosen(time === undefined ? undefined : { time, chosenAt: now() });
  }

  /** The time for the next save, which she confirms after a pause. Undefined if she backs out. */
  async function resume(): Promise<{ time?: number } | undefined> {
    if (!chosen || isCopying || now() - chosen.chosenAt <= LONGEST_EXAM) {
      return { time: chosen?.time };
    }
    const earlier = format.moment(chosen.time, now());
    const isNow = await dialogs.ask({
      title: words.entryTime.takenTitle,
      subtitle,
      message: words.entryTime.pausedMessage(earlier),
      yes: words.entryTime.nowAt(format.clock(now())),
      no: words.entryTime.at(earlier),
    });
    if (isNow === undefined) {
      return undefined;
    }
    const time = isNow ? now() : chosen.time;
    chooseTime(time);
    return { time };
  }

  /** True if she goes on to the next column of her paper notes. */
  async function offerNextColumn(hasSavedThisOne: boolean): Promise<boolean> {
    if (!isCopying) {
      return false;
    }
    const next = chosen.time + PAPER_COLUMN;
    const describe = hasSavedThisOne ? words.entry.copyOnMessage : words.entryTime.nothingCopied;
    const goesOn = await dialogs.confirm({
      title: words.entry.copyOnTitle,
      subtitle,
      message: describe(format.moment(chosen.time, now())),
      yes: words.entry.copyOn(format.clock(next)),
      no: words.common.done,
    });
    if (goesOn) {
      chooseTime(next);
    }
    return goesOn;
  }

  return { time: chosen?.time, chooseTime, resume, offerNextColumn };
}
