import { measuredOf, readTypedNumber, timeOfEntryMadeNow } from '@lahira/domain';
import type { LocalLabour } from '@db/localLabour';
import { useSave, type Saved } from '@hooks/queries/useSave';
import { useAsk } from '@hooks/useAsk';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { describeValue } from '@i18n/describeReading';
import { describeRecord } from '@i18n/describeRecord';
import { describeWoman } from '@i18n/describeWoman';
import type { Typed } from './inputs';
import { draftOf } from './readEntry';
import { followedTimes, type EditableEntry, type Step } from './steps';
import { useSettleTime } from './useSettleTime';

export interface Recorded extends Saved {
  time: number;
  description: string;
}

/** Stores one entry, after any question that it raises. Undefined means that she backed out. */
export function useRecordEntry(labour: LocalLabour, editing?: EditableEntry) {
  const locale = useLocale();
  const { words, format } = locale;
  const { now } = useServices();
  const { store } = useSave(labour.case.id);
  const judgement = useJudgement(labour);
  const settleTime = useSettleTime(labour);
  const ask = useAsk();

  async function standsByDilation(typed: Typed, time: number): Promise<boolean> {
    const previous = measuredOf(judgement.readings, 'dilation')
      .filter(({ id, at }) => at <= time && id !== editing?.record.id)
      .at(-1);
    if (!previous || Number(readTypedNumber(typed.valueNum ?? '')) >= previous.cm) {
      return true;
    }
    return ask.toConfirm({
      title: words.entry.lowerTitle,
      subtitle: describeWoman(labour.case, words),
      message: words.entry.lowerMessage(
        describeValue(previous, locale),
        format.moment(previous.at, now()),
      ),
      yes: words.common.save,
    });
  }

  return async (step: Step, typed: Typed, chosenTime?: number): Promise<Recorded | undefined> => {
    const { admittedAt } = judgement.milestones;
    const settled = await settleTime(
      chosenTime ?? timeOfEntryMadeNow(now(), admittedAt, followedTimes(step, judgement)),
    );
    if (!settled || (step.kind === 'dilation' && !(await standsByDilation(typed, settled.time)))) {
      return undefined;
    }
    const saved = await store(draftOf(step, typed, settled.time, editing), ...settled.drafts);
    return { ...saved, time: settled.time, description: describeRecord(saved.first, locale) };
  };
}
