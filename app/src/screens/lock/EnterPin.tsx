import { useState, useSyncExternalStore } from 'react';
import { useLocale } from '@hooks/useLocale';
import { useLock } from '@hooks/useLock';
import { useServices } from '@hooks/useServices';
import { waitLeft } from '@session/pin';
import { everySecond } from '@utils/everySecond';
import { PinPad } from './PinPad';

interface Props {
  email: string;
  question: string;
  /** Gives whether the PIN was right. */
  tryPin(pin: string): Promise<boolean>;
  onForgot(): void;
}

export function EnterPin({ email, question, tryPin, onForgot }: Props) {
  const { pin: words } = useLocale().words;
  const { uptime } = useServices();
  const stored = useLock().pins[email];
  const [wasWrong, setWasWrong] = useState(false);
  const secondsToWait = useSyncExternalStore(everySecond, () =>
    stored ? Math.ceil(waitLeft(stored, uptime()) / 1000) : 0,
  );

  let message = question;
  if (secondsToWait > 0) {
    message = words.wait(secondsToWait);
  } else if (wasWrong) {
    message = words.wrong;
  }

  return (
    <PinPad
      message={message}
      isDisabled={secondsToWait > 0}
      onPin={async (pin) => setWasWrong(!(await tryPin(pin)))}
      onForgot={onForgot}
    />
  );
}
