import { MINUTE, toIso, type Case } from '@lahira/domain';
import { useEffect, useRef, useState } from 'react';
import { isFromClock } from '@clock/moveWrites';
import { useDialogs } from '@components/ui/useDialogs';
import { useOnTimeCorrected } from '@hooks/useClock';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import { describeCase } from '@text/describeCase';
import { isPaperTime } from './paperColumns';

/** She was interrupted if an examination takes longer than this, or a value waits longer for Save. */
const LONGEST_PAUSE = 15 * MINUTE;

interface Chosen {
  time: number;
  chosenAt: number;
  /** The clock gave it, so it moves when the clock is corrected. */
  followsClock: boolean;
  isRestored?: boolean;
}

/** The time that a flow of sheets shares, and the questions that move it on. Undefined means now. */
export function useFlowTime(caseRecord: Case) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const dialogs = useDialogs();
  const { setCopiedCase } = useOverlays();
  const [chosen, setChosen] = useState<Chosen>();
  // It stays true for the paper's last column, which may be only minutes old.
  const [hasCopied, setHasCopied] = useState(false);
  // When she last changed the reading in hand.
  const enteredAt = useRef<number>(undefined);
  const subtitle = describeCase(caseRecord, words);
  const isCopying =
    chosen !== undefined && !chosen.isRestored && isPaperTime(chosen.time, chosen.chosenAt);

  useEffect(() => {
    if (!hasCopied) {
      return undefined;
    }
    setCopiedCase(caseRecord.id);
    return () => setCopiedCase(undefined);
  }, [hasCopied, caseRecord.id, setCopiedCase]);

  useOnTimeCorrected((shift) => {
    if (enteredAt.current !== undefined) {
      enteredAt.current += shift;
    }
    if (chosen) {
      const { time, chosenAt, followsClock } = chosen;
      setChosen({
        ...chosen,
        time: followsClock ? time + shift : time,
        chosenAt: chosenAt + shift,
      });
    }
  });

  function chooseTime(time?: number): void {
    if (time === undefined) {
      enteredAt.current = undefined;
      setChosen(undefined);
      setHasCopied(false);
      return;
    }
    setChosen({ time, chosenAt: now(), followsClock: isFromClock(toIso(time), toIso(now())) });
    setHasCopied(hasCopied || isPaperTime(time, now()));
  }

  /** The time of a reading that came back unsaved. However old, it needs no question. */
  function restoreTime(time: number, followsClock: boolean): void {
    setChosen({ time, chosenAt: now(), followsClock, isRestored: true });
  }

  function isPaused(): boolean {
    if (!chosen || chosen.isRestored || isCopying) {
      return false;
    }
    return now() - chosen.chosenAt > LONGEST_PAUSE;
  }

  /** Asks whether it was taken now or at that earlier time. Undefined if she backs out. */
  async function askWhenTaken(
    earlier: number,
    describe: (time: string) => string,
  ): Promise<{ time: number } | undefined> {
    const moment = format.moment(earlier, now());
    const isNow = await dialogs.ask({
      title: words.entryTime.takenTitle,
      subtitle,
      message: describe(moment),
      yes: words.entryTime.nowAt(format.clock(now())),
      no: words.entryTime.at(moment),
    });
    if (isNow === undefined) {
      return undefined;
    }
    return { time: isNow ? now() : earlier };
  }

  /** The time for the next save, which she confirms after a pause. Undefined if she backs out. */
  async function resume(): Promise<{ time?: number } | undefined> {
    if (chosen && isPaused()) {
      const answer = await askWhenTaken(chosen.time, words.entryTime.pausedMessage);
      if (answer) {
        chooseTime(answer.time);
      }
      return answer;
    }
    if (!chosen && enteredAt.current !== undefined && now() - enteredAt.current > LONGEST_PAUSE) {
      return askWhenTaken(enteredAt.current, words.entryTime.waitedMessage);
    }
    return { time: chosen?.time };
  }

  /** True if she goes on to the next column of her paper notes. */
  async function offerNextColumn(
    column: number,
    next: number,
    hasSavedThisOne: boolean,
  ): Promise<boolean> {
    const describe = hasSavedThisOne ? words.entry.copyOnMessage : words.entryTime.nothingCopied;
    const goesOn = await dialogs.confirm({
      title: words.entry.copyOnTitle,
      subtitle,
      message: describe(format.moment(column, now())),
      yes: words.entry.copyOn(format.clock(next)),
      no: words.common.done,
    });
    if (goesOn) {
      chooseTime(next);
    }
    return goesOn;
  }

  return {
    time: chosen?.time,
    followsClock: chosen?.followsClock ?? true,
    isCopying,
    chooseTime,
    restoreTime,
    setEnteredAt(time?: number): void {
      enteredAt.current = time;
    },
    isPaused,
    resume,
    offerNextColumn,
  };
}
