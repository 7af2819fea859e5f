import { Button } from '@components/ui/Button';
import { useOutboxActions } from '@hooks/queries/useOutboxActions';
import { useAction } from '@hooks/useAction';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useAuth } from '@hooks/useAuth';

export function SignOutButton() {
  const { settings: words } = useLocale().words;
  const auth = useAuth();
  const { sendAll } = useOutboxActions();
  const dialogs = useDialogs();

  const signOut = useAction(async () => {
    const unsent = await sendAll();
    const message = unsent > 0 ? words.signOutUnsent(unsent) : words.signOutMessage;
    if (await dialogs.confirm({ title: words.signOutTitle, message, yes: words.signOut })) {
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
