import { ProblemReportButton } from '@components/ProblemReportButton';
import { Button } from '@components/ui/Button';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { OverlayHost } from '@components/ui/OverlayHost';
import { Screen } from '@components/ui/Screen';
import { useDialogs } from '@components/ui/useDialogs';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';

/** The sign-ins cannot be read. Dropping them leaves the databases, and the unsent entries in them. */
export function DamagedKeyScreen({ onRetry }: { onRetry(): void }) {
  const { common, damagedKey } = useLocale().words;
  const { keystore } = useServices();
  const dialogs = useDialogs();

  const signInAgain = useAction(async () => {
    const { confirmTitle: title, confirmMessage: message, signIn: yes } = damagedKey;
    if (await dialogs.confirm({ title, message, yes })) {
      await keystore.clear();
      onRetry();
    }
  });

  return (
    <OverlayHost>
      <Screen footer={<Button grow label={common.retry} onPress={onRetry} />}>
        <EmptyMessage icon="notice" title={damagedKey.title} message={damagedKey.message}>
          <Button variant="soft" label={damagedKey.signIn} onPress={signInAgain.run} />
          <ProblemReportButton />
        </EmptyMessage>
      </Screen>
    </OverlayHost>
  );
}
