import {
  BABY_CARE_FIELDS,
  latestReading,
  resuscitationOf,
  twinNumberOf,
  type Birth,
  type ObservationType,
} from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useOpenCaseSheet } from '@components/useOpenCaseSheet';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { typesIn } from '@observations/observationViews';
import { describeBabyDeath, describeBabyReferral } from '@text/describeBirth';
import { describeFieldValue } from '@text/describeField';
import { describeValueAndTime, nameOfType } from '@text/describeReading';
import { describeBaby, nameOfBirth } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import { keepPartsTogether } from '@utils/keepTogether';
import { useOpenEntry } from '../entry/useOpenEntry';
import type { LabourViewProps } from '../partograph/LabourViewProps';
import { BabyCareRow } from './BabyCareRow';
import { BabyEndingSheet } from './BabyEndingSheet';
import { DeleteBirthRow } from './DeleteBirthRow';
import { RowButton } from './RowButton';

/** One baby as a patient: the birth, the latest checks, the routine care and how it ended. */
export function BabyCard({ labour, birth, onTapEntries }: LabourViewProps & { birth: Birth }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { navigate } = useNavigation();
  const openCaseSheet = useOpenCaseSheet();
  const assessment = useAssessment(labour);
  const now = useNow();
  const caseId = labour.case.id;
  const { add } = useOpenEntry(caseId);
  const { fetus } = birth;
  const twin = twinNumberOf(labour.case, fetus);
  const isActive = !labour.outcome;
  // Nothing falls due for a referred baby, but it is still cared for until it leaves, and on the way.
  const mayRecord = isActive && birth.liveBirth && birth.diedAt === undefined;
  const resuscitation = describeFieldValue(resuscitationOf(birth, labour), locale);
  const details = keepPartsTogether(describeBaby(birth, locale));
  const mayBeStrayTap =
    mayRecord && details === '' && assessment.milestones.placentaOutBy === undefined;
  const ending = joinParts(
    [
      describeBabyReferral(birth, labour.case, locale),
      describeBabyDeath(birth, labour.case, locale),
    ],
    '\n',
  );

  const openEnding = () =>
    openCaseSheet(caseId, (props) => <BabyEndingSheet {...props} birth={birth} />);

  function describeLatest(type: ObservationType): string {
    const reading = latestReading(assessment, type, fetus);
    return reading
      ? describeValueAndTime(reading, assessment, now, locale)
      : words.common.notRecorded;
  }

  return (
    <Card isList testID={`baby-card-${fetus}`}>
      <ListRow
        icon="birth"
        title={`${nameOfBirth(twin, words)} ${format.moment(birth.birthAt, now)}`}
        detail={details || (isActive ? words.birth.addDetails : undefined)}
        onPress={() => (isActive ? navigate('Birth', { caseId, fetus }) : onTapEntries([birth.id]))}
      />
      {resuscitation !== '' && (
        <ListRow title={words.fields.resuscitation} detail={resuscitation} />
      )}
      {birth.liveBirth && (
        <>
          {typesIn('baby').map((type) => (
            <ListRow
              key={type}
              title={words.shortTypes[type]}
              detail={describeLatest(type)}
              trailing={
                mayRecord && (
                  <RowButton
                    what={nameOfType(type, words, twin)}
                    label={words.birth.add}
                    onPress={() => add({ kind: type, fetus: twin })}
                  />
                )
              }
            />
          ))}
          {BABY_CARE_FIELDS.map((name) => (
            <BabyCareRow
              key={name}
              labour={labour}
              birth={birth}
              name={name}
              mayRecord={mayRecord}
            />
          ))}
        </>
      )}
      {(mayRecord || ending !== '') && (
        <ListRow
          title={ending || words.baby.referredOrDied}
          onPress={isActive ? openEnding : undefined}
        />
      )}
      {birth.referredAt !== undefined && (
        <ListRow
          icon="refer"
          title={words.letter.babyTitle}
          detail={birth.destination}
          onPress={() => navigate('BabyReferral', { caseId, fetus })}
        />
      )}
      {mayBeStrayTap && ending === '' && <DeleteBirthRow labour={labour} birth={birth} />}
    </Card>
  );
}
