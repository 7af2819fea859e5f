import { isClockError } from '@lahira/domain';
import { useEffect } from 'react';
import { useClock } from '@hooks/useClock';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useServices } from '@hooks/useServices';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useDialogs } from '../ui/useDialogs';

/** Closing it accepts Lahira's estimate, so that she is asked only once. */
export function TimeQuestionSheet({ onClose }: { onClose(): void }) {
  const { words, format } = useLocale();
  const { clock } = useServices();
  const dialogs = useDialogs();
  const now = useNow();
  const error = useClock('error');
  const isMeasured = useClock('trust') === 'measured';

  useEffect(() => {
    if (isMeasured) {
      onClose();
    }
  }, [isMeasured, onClose]);

  function answer(time: number): void {
    clock.answer(time);
    onClose();
  }

  async function pickAnother(): Promise<void> {
    const title = words.clock.questionTitle;
    const picked = await dialogs.pickTime({ mode: 'datetime', title, value: now });
    if (picked !== undefined) {
      answer(picked);
    }
  }

  const option = (title: string, read: () => number) => (
    <ListRow
      icon="time"
      title={title}
      detail={format.date(read())}
      trailing={<Text variant="value">{format.clock(read())}</Text>}
      onPress={() => answer(read())}
    />
  );

  return (
    <Sheet
      title={words.clock.questionTitle}
      footer={<Button variant="soft" label={words.clock.another} onPress={pickAnother} />}
      onClose={() => answer(clock.now())}>
      <Text>{words.clock.questionMessage}</Text>
      {option(words.clock.byLahira, clock.now)}
      {isClockError(error) && option(words.clock.byPhone, clock.phoneTime)}
    </Sheet>
  );
}
