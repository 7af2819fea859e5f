import type { ReactNode } from 'react';
import { ConfirmationSheet, type Confirmation } from '@components/ui/ConfirmationSheet';
import type { DateTimePickerProps } from '@services/dateTimePicker';
import { useLocale } from './useLocale';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

/** Questions put in a sheet. Each settles with her answer. */
export function useAsk() {
  const { openSheet } = useOverlays();
  const { DateTimePicker } = useServices();
  const { timeZone, words } = useLocale();

  function inSheet<Answer>(
    render: (answer: (given: Answer) => void) => ReactNode,
  ): Promise<Answer> {
    return new Promise((resolve) =>
      openSheet((close) =>
        render((given) => {
          close();
          resolve(given);
        }),
      ),
    );
  }

  const toConfirm = (confirmation: Confirmation) =>
    inSheet<boolean>((answer) => <ConfirmationSheet {...confirmation} onAnswer={answer} />);

  return {
    inSheet,
    toConfirm,
    async beforeLeaving(hasUnsavedChanges: boolean, leave: () => void): Promise<void> {
      const { discardTitle: title, discardMessage: message, discard, keepEditing } = words.common;
      if (
        !hasUnsavedChanges ||
        (await toConfirm({ title, message, yes: discard, no: keepEditing }))
      ) {
        leave();
      }
    },
    forTime: (question: Pick<DateTimePickerProps, 'mode' | 'title' | 'value'>) =>
      inSheet<number | undefined>((answer) => (
        <DateTimePicker
          {...question}
          timeZone={timeZone}
          onPick={answer}
          onCancel={() => answer(undefined)}
        />
      )),
  };
}
