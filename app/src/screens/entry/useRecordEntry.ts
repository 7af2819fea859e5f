import { measuredOf, parseNumber } from '@lahira/domain';
import { useDialogs } from '@components/ui/useDialogs';
import type { LocalLabour } from '@db/localLabour';
import { useSave, type Saved } from '@hooks/queries/useSave';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import type { InputValues } from '@observations/inputs';
import { describeCase } from '@text/describeCase';
import { describeValue } from '@text/describeReading';
import { describeRecord } from '@text/describeRecord';
import { draftOf } from './entryDraft';
import type { EditableEntry, Step } from './steps';
import { useConfirmTime } from './useConfirmTime';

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
  const assessment = useAssessment(labour);
  const confirmTime = useConfirmTime(labour);
  const dialogs = useDialogs();

  async function confirmLowerDilation(values: InputValues, time: number): Promise<boolean> {
    const previous = measuredOf(assessment.readings, 'dilation')
      .filter(({ id, at }) => at <= time && id !== editing?.record.id)
      .at(-1);
    if (!previous || Number(parseNumber(values.valueNum ?? '')) >= previous.cm) {
      return true;
    }
    return dialogs.confirm({
      title: words.entry.lowerTitle,
      subtitle: describeCase(labour.case, words),
      message: words.entry.lowerMessage(
        describeValue(previous, locale),
        format.moment(previous.at, now()),
      ),
      yes: words.common.save,
    });
  }

  return async (
    step: Step,
    values: InputValues,
    chosenTime?: number,
  ): Promise<Recorded | undefined> => {
    const confirmed = await confirmTime(chosenTime ?? now());
    if (
      !confirmed ||
      (step.kind === 'dilation' && !(await confirmLowerDilation(values, confirmed.time)))
    ) {
      return undefined;
    }
    const saved = await store(draftOf(step, values, confirmed.time, editing), ...confirmed.drafts);
    return { ...saved, time: confirmed.time, description: describeRecord(saved.first, locale) };
  };
}
