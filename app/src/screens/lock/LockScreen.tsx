import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { TopHeader } from '@components/ui/Header';
import { IconButton } from '@components/ui/IconButton';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useBackButton } from '@hooks/useBackButton';
import { useLocale } from '@hooks/useLocale';
import { useLock } from '@hooks/useLock';
import { peopleIn } from '@session/roster';
import type { LockPrompt } from '@store/createLockStore';
import { AddWorkplaceSteps } from '../signIn/AddWorkplaceSteps';
import { SignInSteps } from '../signIn/SignInSteps';
import { ChoosePin } from './ChoosePin';
import { EnterPin } from './EnterPin';
import { PinScreen } from './PinScreen';

/** Wherever someone must show who she is. It names midwives and facilities, and no patient. */
export function LockScreen({ prompt }: { prompt: LockPrompt }) {
  const { words } = useLocale();
  const auth = useAuth();
  const { ask, prompt: asked } = useLock();
  const mayClose = asked !== undefined && asked.asks !== 'new_pin';

  const close = useAction(async () => {
    if (mayClose) {
      ask(undefined);
      await auth.stopAwaitingCode();
    }
  });
  // Always intercepted, or it would close a form beneath the lock.
  useBackButton(close.run);
  useEffect(() => Keyboard.dismiss(), []);

  const closeButton = mayClose ? (
    <IconButton icon="close" label={words.common.cancel} onPress={close.run} />
  ) : null;
  const headerOf = (title: string) => (
    <TopHeader title={title} titleLines={2}>
      {closeButton}
    </TopHeader>
  );

  if (prompt.asks === 'sign_in') {
    return <SignInSteps email={prompt.email} header={headerOf(words.signIn.submit)} />;
  }
  if (prompt.asks === 'new_workplace') {
    return <AddWorkplaceSteps email={prompt.email} header={headerOf(words.people.addWorkplace)} />;
  }

  // She is not listed while she has no facility, or if a sync has just taken her off the phone.
  const person = peopleIn(auth).find((each) => each.email === prompt.email) ?? auth.credentials;
  if (!person) {
    return null;
  }
  const { email } = person;
  return (
    <PinScreen key={email} person={person} closeButton={closeButton}>
      {prompt.asks === 'new_pin' ? (
        <ChoosePin email={prompt.email} onChosen={() => ask(undefined)} />
      ) : (
        <EnterPin
          email={email}
          question={words.pin.enter}
          tryPin={(pin) => auth.unlockAs(email, pin)}
          onForgot={() => ask({ asks: 'sign_in', email })}
        />
      )}
    </PinScreen>
  );
}
