import { isClosedAsReferred, isReferred } from '@lahira/domain';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useDialogs } from '@components/ui/useDialogs';
import type { LabourProps } from '@components/WithLabour';
import { motherLetter } from '@documents/referral/motherLetter';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useSubmit } from '@hooks/useSubmit';
import { describeCase } from '@text/describeCase';
import { useEscort } from '../handover/useEscort';
import { DestinationField } from './DestinationField';
import { DiagnosisField } from './DiagnosisField';
import { LetterScreen } from './LetterScreen';
import { ReferralPreview } from './ReferralPreview';
import { DetailsCard, JourneyCard, ResultSection } from './ReferralSections';
import { useReferralForm } from './useReferralForm';

/** She came by a Refer button, so saving or sharing records the decision. */
export function ReferralScreen({
  labour,
  isSummary = false,
}: LabourProps & { isSummary?: boolean }) {
  const { words } = useLocale();
  const { fields, referral, referralForm, common } = words;
  const dialogs = useDialogs();
  const { form, unsaved, isReferring, store, refer, callOff } = useReferralForm(labour, isSummary);
  const referHer = useSubmit(form, refer);
  const escort = useEscort(labour);
  // The escort of a referral that was never saved would be left over for the next one.
  const referAndEscort = useSubmit(form, (answers) => store(answers).then(() => escort.toggle()));
  const onEscort = isReferred(labour) ? escort.toggle : referAndEscort.run;
  const askToCallOff = useAction(async () => {
    const question = { title: referral.callOff, message: referral.callOffMessage };
    if (await dialogs.confirm({ ...question, yes: common.yes, no: common.no })) {
      await callOff();
    }
  });

  return (
    <LetterScreen
      title={referral.title}
      subtitle={describeCase(labour.case, words)}
      form={form}
      unsaved={unsaved}
      store={store}
      letterOf={motherLetter}>
      {isReferring ? (
        <Card>
          <DestinationField />
          <DiagnosisField />
          <TextField multiline name="referralReason" label={fields.referralReason} />
          <TextField name="acceptedBy" label={fields.acceptedBy} autoCapitalize="words" />
        </Card>
      ) : (
        <Card>
          <Text>{referralForm.notReferred}</Text>
          <Button variant="soft" icon="refer" label={referralForm.refer} onPress={referHer.run} />
          <DiagnosisField />
        </Card>
      )}
      <DetailsCard />
      {isReferring && <JourneyCard labour={labour} onEscort={onEscort} />}
      {isReferred(labour) && <ResultSection />}
      <ReferralPreview labour={labour} letterOf={motherLetter} />
      {isClosedAsReferred(labour) && <Notice message={referralForm.closedAsReferred} />}
      {isReferred(labour) && !isClosedAsReferred(labour) && (
        <Button variant="neutral" label={referral.callOff} onPress={askToCallOff.run} />
      )}
    </LetterScreen>
  );
}

/** The same letter, opened to read or share. It refers nobody until she says so. */
export function SummaryScreen({ labour }: LabourProps) {
  return <ReferralScreen isSummary labour={labour} />;
}
