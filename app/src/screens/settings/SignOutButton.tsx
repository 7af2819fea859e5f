import { Button } from '@components/ui/Button';
import { ConfirmationSheet } from '@components/ui/ConfirmationSheet';
import { Notice } from '@components/ui/Notice';
import { useDialogs } from '@components/ui/useDialogs';
import { useKeptAtSignOut } from '@hooks/queries/useKeptAtSignOut';
import { useActiveLabours } from '@hooks/queries/useLabours';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';

/** It opens without waiting for the network, and changes its words when the server answers. */
function SignOutSheet({ onAnswer }: { onAnswer(isConfirmed?: boolean): void }) {
  const { settings, signOut: words } = useLocale().words;
  const { kept, hasSynced } = useKeptAtSignOut();
  const { data: labours = [] } = useActiveLabours();

  let message = words.unconfirmed;
  if (kept?.everything) {
    message = words.onlyCopy;
  } else if (kept && kept.writes > 0) {
    message = words.waiting(kept.writes);
  } else if (kept && hasSynced) {
    message = words.allSent;
  }

  return (
    <ConfirmationSheet
      title={words.title}
      details={
        labours.length > 0 &&
        !hasSynced && (
          <Notice variant="inverse" icon="offline" message={words.noWayBack(labours.length)} />
        )
      }
      message={message}
      yes={settings.signOut}
      onAnswer={onAnswer}
    />
  );
}

export function SignOutButton() {
  const { settings: words } = useLocale().words;
  const auth = useAuth();
  const dialogs = useDialogs();

  const signOut = useAction(async () => {
    if (await dialogs.prompt<boolean | undefined>((answer) => <SignOutSheet onAnswer={answer} />)) {
      await auth.signOut();
    }
  });
  return (
    <Button
      variant="neutral"
      icon="signOut"
      label={words.signOut}
      loading={signOut.isRunning}
      onPress={signOut.run}
    />
  );
}
