import type { ReactNode } from 'react';
import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';
import type { DateTimePickerProps } from '@services/dateTimePicker';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useServices } from '@hooks/useServices';

/** Questions put in a sheet. Each settles with her answer. */
export function useDialogs() {
  const { openSheet } = useOverlays();
  const { DateTimePicker } = useServices();
  const { timeZone, words } = useLocale();

  function prompt<Answer>(render: (answer: (given: Answer) => void) => ReactNode): Promise<Answer> {
    return new Promise((resolve) =>
      openSheet((close) =>
        render((given) => {
          close();
          resolve(given);
        }),
      ),
    );
  }

  const confirm = (confirmation: Confirmation) =>
    prompt<boolean>((answer) => <ConfirmationSheet {...confirmation} onAnswer={answer} />);

  return {
    prompt,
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
    pickTime: (question: Pick<DateTimePickerProps, 'mode' | 'title' | 'value'>) =>
      prompt<number | undefined>((answer) => (
        <DateTimePicker
          {...question}
          timeZone={timeZone}
          onPick={answer}
          onCancel={() => answer(undefined)}
        />
      )),
  };
}
