import { twinNumberOf } from '@lahira/domain';
import { DetailRow } from '@components/ui/DetailRow';
import { Notice } from '@components/ui/Notice';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { describeBaby, nameOfBirth } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import type { Closing } from './closing';
import { missingAtClosing } from './missingAtClosing';

export function ClosingReview({ labour, closing }: LabourProps & { closing: Closing }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { mode, motherCondition } = closing.outcome;
  const missing = missingAtClosing(labour, useAssessment(labour), closing, words);

  return (
    <>
      <DetailRow label={words.closeCase.outcome} value={words.codes[mode]} />
      <DetailRow
        label={words.fields.motherCondition}
        value={motherCondition ? words.codes[motherCondition] : words.common.notRecorded}
      />
      {closing.babies.map(
        (baby, index) =>
          baby && (
            <DetailRow
              key={index}
              label={nameOfBirth(twinNumberOf(labour.case, index + 1), words)}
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
