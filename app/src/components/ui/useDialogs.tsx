import { startOfMinute } from '@lahira/domain';
import type { ReactNode } from 'react';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';
import type { DateTimePickerProps } from '@services/dateTimePicker';
import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';

/** Dialogs shown in a sheet. Each resolves with the answer. */
export function useDialogs() {
  const { openSheet } = useOverlays();
  const { DateTimePicker } = useServices();
  const { timeZone, words } = useLocale();

  function prompt<Answer>(render: (answer: (value: Answer) => void) => ReactNode): Promise<Answer> {
    return new Promise((resolve) =>
      openSheet((close) =>
        render((value) => {
          close();
          resolve(value);
        }),
      ),
    );
  }

  /** Undefined if she closes the sheet, for a question where "no" is an answer too. */
  const ask = (question: Confirmation) =>
    prompt<boolean | undefined>((answer) => <ConfirmationSheet {...question} onAnswer={answer} />);

  const confirm = async (confirmation: Confirmation) => (await ask(confirmation)) === true;

  return {
    prompt,
    ask,
    confirm,
    async confirmDiscard(hasUnsavedChanges: boolean, leave: () => void): Promise<void> {
      const { discardTitle: title, discardMessage: message, discard, keepEditing } = words.common;
      if (
        !hasUnsavedChanges ||
        (await confirm({ title, message, yes: discard, no: keepEditing }))
      ) {
        leave();
      }
    },
    /** Gives a whole minute, which is how a picked time is told from one that the clock gave. */
    pickTime: (question: Pick<DateTimePickerProps, 'mode' | 'title' | 'value'>) =>
      prompt<number | undefined>((answer) => (
        <DateTimePicker
          {...question}
          timeZone={timeZone}
          onPick={(picked) => answer(startOfMinute(picked))}
          onCancel={() => answer(undefined)}
        />
      )),
  };
}
