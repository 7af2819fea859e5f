import {
  closingEndsBabyChecks,
  doubtfulAnswers,
  isBabyHere,
  isBirthMode,
  twinNumberOf,
} from '@lahira/domain';
import { DetailRow } from '@components/ui/DetailRow';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import {
  describeAttendant,
  describeBabyDeath,
  describeBabyReferral,
  describeTimeAndCause,
} from '@text/describeBirth';
import { describeDiagnosis } from '@text/describeCase';
import { describeBaby, nameOfBirth } from '@text/describeRecord';
import { titleOfWarning } from '@text/describeWarning';
import { joinParts } from '@utils/joinParts';
import { usePresumedAttendant } from '../birth/usePresumedAttendant';
import { bornBabies, type Closing } from './closing';
import { identityGaps } from './identityGaps';
import { missingAtClosing } from './missingAtClosing';
import { replacedAtClosing } from './replacedAtClosing';

export function ClosingReview({ labour, closing }: LabourProps & { closing: Closing }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { mode, motherCondition, diedAt, deathCause } = closing.outcome;
  const assessment = useAssessment(labour);
  const openWarnings = assessment.warnings
    .filter(({ state }) => state === 'open')
    .map((warning) => titleOfWarning(warning, words));
  const missing = missingAtClosing(labour, assessment, closing, words);
  const doubtful = doubtfulAnswers(labour, assessment).map((name) => words.fields[name]);
  const { nameOf } = useColleagues();
  const replaced = replacedAtClosing(labour, closing, locale, nameOf);
  const babies = bornBabies(closing.babies);
  const gaps = identityGaps(labour.case, babies, words);
  const presumedAttendant = usePresumedAttendant(labour, mode);
  const attendantOf = ({
    fetus,
    attendedBy = presumedAttendant(fetus),
    attendantName,
  }: (typeof babies)[number]) =>
    describeAttendant({ attendedBy, attendantName }, nameOf, words) || words.common.notRecorded;
  const now = useNow();
  const endsBabyChecks = babies.some(isBabyHere) && closingEndsBabyChecks(labour, now);
  const modeDiffers =
    isBirthMode(mode) && babies.every((baby) => baby.mode !== undefined && baby.mode !== mode);

  return (
    <>
      {openWarnings.length > 0 && (
        <Notice
          variant="danger"
          icon="warning"
          message={`${words.closeCase.openWarnings}: ${openWarnings.join(', ')}`}
        />
      )}
      {endsBabyChecks && (
        <Notice variant="danger" icon="warning" message={words.review.endsBabyChecks} />
      )}
      <DetailRow label={words.closeCase.outcome} value={words.codes[mode]} />
      <DetailRow
        label={words.fields.motherCondition}
        value={
          motherCondition
            ? joinParts([
                words.codes[motherCondition],
                describeTimeAndCause(diedAt, deathCause, locale),
              ])
            : words.common.notRecorded
        }
      />
      {babies.map((baby) => (
        <DetailRow
          key={baby.fetus}
          label={nameOfBirth(twinNumberOf(labour.case, baby.fetus), words)}
          value={joinParts([
            format.dateTime(baby.birthAt),
            describeBaby(baby, locale),
            describeBabyReferral(baby, labour.case, locale),
            describeBabyDeath(baby, labour.case, locale),
          ])}
        />
      ))}
      {babies.length > 0 && (
        <DetailRow
          label={words.fields.attendedBy}
          value={[...new Set(babies.map(attendantOf))].join(', ')}
        />
      )}
      <DetailRow
        label={words.papers.finalDiagnosis}
        value={describeDiagnosis(closing.outcome) || words.common.notRecorded}
      />
      {modeDiffers && <Notice message={words.review.modeDiffers} />}
      {doubtful.length > 0 && (
        <Notice message={`${words.review.doubtful}: ${doubtful.join(', ')}`} />
      )}
      {replaced.length > 0 && (
        <Notice icon="edit" message={`${words.review.replaces}: ${replaced.join(', ')}`} />
      )}
      {missing.length > 0 && (
        <Notice message={`${words.closeCase.missing}: ${missing.join(', ')}`} />
      )}
      {gaps.length > 0 && (
        <Text variant="small" color="textSecondary">
          {words.identity.gaps(gaps.join(', '))}
        </Text>
      )}
    </>
  );
}
