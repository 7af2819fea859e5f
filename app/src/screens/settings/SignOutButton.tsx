import { Button } from '@components/ui/Button';
import { useOutboxActions } from '@hooks/queries/useOutboxActions';
import { useAction } from '@hooks/useAction';
import { useAsk } from '@hooks/useAsk';
import { useLocale } from '@hooks/useLocale';
import { useSession } from '@hooks/useSession';

export function SignOutButton() {
  const { settings: words } = useLocale().words;
  const session = useSession();
  const { sendAll } = useOutboxActions();
  const ask = useAsk();

  const signOut = useAction(async () => {
    const unsent = await sendAll();
    const message = unsent > 0 ? words.signOutUnsent(unsent) : words.signOutMessage;
    if (await ask.toConfirm({ title: words.signOutTitle, message, yes: words.signOut })) {
      await session.signOut();
    }
  });
  return (
    <Button
      tone="neutral"
      icon="signOut"
      label={words.signOut}
      isBusy={signOut.isRunning}
      onPress={signOut.run}
    />
  );
}
