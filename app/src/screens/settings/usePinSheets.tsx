import { Notice } from '@components/ui/Notice';
import { Sheet } from '@components/ui/Sheet';
import { useDialogs } from '@components/ui/useDialogs';
import { useLocale } from '@hooks/useLocale';
import { useLock } from '@hooks/useLock';
import { ChoosePin } from '../lock/ChoosePin';
import { EnterPin } from '../lock/EnterPin';

/** Each gives false if she closes the sheet. */
export function usePinSheets(email: string) {
  const { pin: words } = useLocale().words;
  const { checkPin, ask } = useLock();
  const { prompt } = useDialogs();

  const askCurrentPin = (title: string) =>
    prompt<boolean>((answer) => (
      <Sheet title={title} onClose={() => answer(false)}>
        <EnterPin
          email={email}
          question={words.enterCurrent}
          tryPin={async (pin) => {
            const isRight = await checkPin(email, pin);
            if (isRight) {
              answer(true);
            }
            return isRight;
          }}
          onForgot={() => {
            answer(false);
            ask({ asks: 'sign_in', email });
          }}
        />
      </Sheet>
    ));

  const askNewPin = (title: string, reason?: string) =>
    prompt<boolean>((answer) => (
      <Sheet title={title} onClose={() => answer(false)}>
        {reason !== undefined && <Notice message={reason} />}
        <ChoosePin email={email} onChosen={() => answer(true)} />
      </Sheet>
    ));

  return { askCurrentPin, askNewPin };
}
