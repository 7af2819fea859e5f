import type { Fields } from '@lahira/domain';
import type { PropsWithChildren } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { RestoredNotice } from '@components/form/RestoredNotice';
import { useLeaveGuard } from '@components/form/useLeaveGuard';
import type { UnsavedFormOptions } from '@components/form/useUnsavedForm';
import { Button } from '@components/ui/Button';
import { Header } from '@components/ui/Header';
import { Screen } from '@components/ui/Screen';
import type { DocumentData } from '@documents/documentData';
import { fileNameOf } from '@documents/fileNameOf';
import type { Letter } from '@documents/referral/letter';
import { referralHtml } from '@documents/referral/referralHtml';
import { referralText } from '@documents/referral/referralText';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useShare } from '@hooks/useShare';
import { useSubmit } from '@hooks/useSubmit';

interface Props<Answers> extends PropsWithChildren {
  title: string;
  subtitle: string;
  form: UseFormReturn<Fields, unknown, Answers>;
  unsaved: UnsavedFormOptions;
  /** Saves, and gives the case as it then stands. */
  store(answers: Answers): Promise<DocumentData>;
  letterOf(documentData: DocumentData): Letter;
}

/** A referral's form, with the buttons that save and share it. */
export function LetterScreen<Answers>({
  title,
  subtitle,
  form,
  unsaved,
  store,
  letterOf,
  children,
}: Props<Answers>) {
  const { common, referral } = useLocale().words;
  const { showToast } = useOverlays();
  const share = useShare();
  const { notice } = useLeaveGuard(form, unsaved);

  // Each saves first, so a share that fails loses nothing.
  const save = useSubmit(form, (answers) => store(answers).then(() => showToast(common.saved)));
  const shareText = useSubmit(form, async (answers) => {
    const saved = await store(answers);
    await share.text(referralText(saved, letterOf(saved)));
  });
  const sharePdf = useSubmit(form, async (answers) => {
    const saved = await store(answers);
    const letter = letterOf(saved);
    await share.pdf(fileNameOf(letter.title, saved), (paper) => referralHtml(saved, paper, letter));
  });

  const header = (
    <Header title={title} subtitle={subtitle}>
      <Button size="sm" variant="ghost" label={common.save} onPress={save.run} />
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
      <Screen header={header} banner={<RestoredNotice message={notice} />} footer={footer}>
        {children}
      </Screen>
    </FormProvider>
  );
}
