import { twinOf } from '@lahira/domain';
import { Fact } from '@components/ui/Fact';
import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useJudgement } from '@hooks/useJudgement';
import { useLocale } from '@hooks/useLocale';
import { describeBaby, nameOfBirth } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';
import type { Closing } from './closing';
import { missingAtClosing } from './missingAtClosing';

export function ClosingReview({ labour, closing }: LabourProps & { closing: Closing }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { mode, motherCondition } = closing.outcome;
  const missing = missingAtClosing(labour, useJudgement(labour), closing, words);

  return (
    <>
      <Fact label={words.closeCase.outcome} value={words.codes[mode]} />
      <Fact
        label={words.fields.motherCondition}
        value={motherCondition ? words.codes[motherCondition] : words.common.notRecorded}
      />
      {closing.babies.map(
        (baby, index) =>
          baby && (
            <Fact
              key={index}
              label={nameOfBirth(twinOf(labour.case, index + 1), words)}
              value={joinParts([format.dateTime(baby.birthAt), describeBaby(baby, locale)])}
            />
          ),
      )}
      {missing.length > 0 && (
        <Notice message={`${words.closeCase.missing}: ${missing.join(', ')}`} />
      )}
    </>
  );
}
