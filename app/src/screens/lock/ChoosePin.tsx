import { useState } from 'react';
import { useLocale } from '@hooks/useLocale';
import { useLock } from '@hooks/useLock';
import { PinPad } from './PinPad';

export function ChoosePin({ email, onChosen }: { email: string; onChosen(): void }) {
  const { pin: words } = useLocale().words;
  const { choosePin } = useLock();
  const [firstPin, setFirstPin] = useState<string>();
  const [didDiffer, setDidDiffer] = useState(false);

  async function confirm(pin: string): Promise<void> {
    if (pin === firstPin) {
      await choosePin(email, pin);
      onChosen();
    } else {
      setFirstPin(undefined);
      setDidDiffer(true);
    }
  }

  if (firstPin === undefined) {
    return (
      <PinPad
        message={didDiffer ? words.different : words.choose}
        onPin={async (pin) => setFirstPin(pin)}
      />
    );
  }
  return <PinPad message={words.repeat} onPin={confirm} />;
}
