import { babiesOf, type Birth } from '@lahira/domain';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { PersonFields } from '@components/form/PersonFields';
import { TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { Card } from '@components/ui/Card';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import type { LabourProps } from '@components/WithLabour';
import type { DocumentData } from '@documents/documentData';
import { babyLetter } from '@documents/referral/babyLetter';
import { useBegunBeforeClosing } from '@hooks/queries/useFormStart';
import { useLocale } from '@hooks/useLocale';
import type { Routes } from '@navigation/routes';
import { nameOfBaby } from '@text/describeBirth';
import { describeCase } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import { DestinationField } from './DestinationField';
import { LetterScreen } from './LetterScreen';
import { ReferralPreview } from './ReferralPreview';
import { useBabyReferralForm } from './useBabyReferralForm';

function BabyReferral({ labour, birth }: LabourProps & { birth: Birth }) {
  const { words } = useLocale();
  const { fields, letter, referralForm } = words;
  const { form, unsaved, store } = useBabyReferralForm(labour, birth);
  const wasClosed = !useBegunBeforeClosing(labour);
  const letterOf = useCallback(
    (documentData: DocumentData) => {
      const current = documentData.labour.births.find(({ id }) => id === birth.id);
      return babyLetter(current ?? birth, documentData);
    },
    [birth],
  );

  return (
    <LetterScreen
      title={letter.babyTitle}
      subtitle={joinParts([
        nameOfBaby(labour.case, birth.fetus, words),
        describeCase(labour.case, words),
      ])}
      form={form}
      unsaved={unsaved}
      store={store}
      letterOf={letterOf}>
      {wasClosed ? (
        <Notice message={referralForm.babyCaseClosed} />
      ) : (
        <>
          <Card>
            <DestinationField />
            <TextField multiline name="referralCause" label={fields.referralCause} />
            <TextField name="acceptedBy" label={fields.acceptedBy} autoCapitalize="words" />
            <TimeField canClear name="lastFeedAt" label={fields.lastFeedAt} />
            <TextField multiline name="babyTreatment" label={fields.babyTreatment} />
          </Card>
          <Card title={referralForm.journey}>
            <TimeField name="referredAt" label={fields.referredAt} />
            <TextField name="escort" label={fields.escort} autoCapitalize="words" />
            <PersonFields name="referredBy" />
          </Card>
        </>
      )}
      <ReferralPreview labour={labour} letterOf={letterOf} />
    </LetterScreen>
  );
}

export function BabyReferralScreen({ labour }: LabourProps) {
  const { letter, validation } = useLocale().words;
  const { fetus } = useRoute<RouteProp<Routes, 'BabyReferral'>>().params;
  const birth = babiesOf(labour).find((baby) => baby.fetus === fetus);
  // A colleague can delete the birth while this is open.
  if (!birth) {
    return (
      <Screen header={<Header title={letter.babyTitle} />}>
        <EmptyMessage icon="birth" message={validation.birth_not_recorded} />
      </Screen>
    );
  }
  return <BabyReferral labour={labour} birth={birth} />;
}
