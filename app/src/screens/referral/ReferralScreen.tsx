import { isClosedAsReferred, isReferred, REFERRAL_CHECKLIST } from '@lahira/domain';
import { FormProvider } from 'react-hook-form';
import { CheckboxField } from '@components/form/ChoiceField';
import { TextField } from '@components/form/TextField';
import { TimeField } from '@components/form/TimeField';
import { useLeaveGuard } from '@components/form/useLeaveGuard';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Header } from '@components/ui/Header';
import { Screen } from '@components/ui/Screen';
import { useDialogs } from '@components/ui/useDialogs';
import type { LabourProps } from '@components/WithLabour';
import { referralHtml } from '@documents/referral/referralHtml';
import { referralText } from '@documents/referral/referralText';
import { useAction } from '@hooks/useAction';
import { useDocumentData } from '@hooks/useDocumentData';
import { useOverlays } from '@hooks/useOverlays';
import { useShare } from '@hooks/useShare';
import { useSubmit } from '@hooks/useSubmit';
import { describeCase } from '@text/describeCase';
import { DiagnosisField } from './DiagnosisField';
import { ReferralPreview } from './ReferralPreview';
import { useReferralForm } from './useReferralForm';

export function ReferralScreen({ labour }: LabourProps) {
  const documentData = useDocumentData(labour);
  const { words } = documentData.locale;
  const { fields, referral } = words;
  const { showToast } = useOverlays();
  const dialogs = useDialogs();
  const share = useShare();
  const { form, store, callOff } = useReferralForm(documentData);
  useLeaveGuard(form.formState.isDirty);

  // Each saves first, so a share that fails loses nothing.
  const save = useSubmit(form, (answers) =>
    store(answers).then(() => showToast(words.common.saved)),
  );
  const shareText = useSubmit(form, async (answers) =>
    share.text(referralText(await store(answers))),
  );
  const sharePdf = useSubmit(form, async (answers) => {
    const saved = await store(answers);
    await share.pdf(referral.title, (paper) => referralHtml(saved, paper));
  });
  const askToCallOff = useAction(async () => {
    if (
      await dialogs.confirm({
        title: referral.callOff,
        message: referral.callOffMessage,
        yes: words.common.yes,
        no: words.common.no,
      })
    ) {
      await callOff();
    }
  });

  const header = (
    <Header title={referral.title} subtitle={describeCase(labour.case, words)}>
      <Button size="sm" variant="ghost" label={words.common.save} onPress={save.run} />
    </Header>
  );
  const footer = (
    <>
      <Button variant="soft" label={referral.shareText} onPress={shareText.run} />
      <Button
        grow
        icon="share"
        label={referral.sharePdf}
        loading={sharePdf.isRunning}
        onPress={sharePdf.run}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer}>
        <Card>
          <TextField name="destination" label={fields.destination} autoCapitalize="words" />
          <DiagnosisField />
          <TextField multiline name="referralReason" label={fields.referralReason} />
          <TextField name="escort" label={fields.escort} autoCapitalize="words" />
          <TimeField canClear name="decidedAt" label={fields.decidedAt} />
          <TimeField canClear name="leftAt" label={fields.leftAt} />
          <CheckboxField name="checklist" label={fields.checklist} options={REFERRAL_CHECKLIST} />
        </Card>
        <ReferralPreview labour={labour} />
        {isReferred(labour) && !isClosedAsReferred(labour) && (
          <Button variant="neutral" label={referral.callOff} onPress={askToCallOff.run} />
        )}
      </Screen>
    </FormProvider>
  );
}
