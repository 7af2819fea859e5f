import { MINUTE, type Case } from '@lahira/domain';
import { Button } from '@components/ui/Button';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { usePickTime } from './usePickTime';

interface Props {
  caseRecord: Case;
  /** Undefined means now. */
  time?: number;
  onChoose(time?: number): void;
}

export function TimeButton({ caseRecord, time, onChoose }: Props) {
  const { words, format } = useLocale();
  const { now } = useServices();
  const pickTime = usePickTime(caseRecord);
  const shown = time === undefined ? words.entry.now : format.moment(time, now());

  async function choose(): Promise<void> {
    const answer = await pickTime({
      title: words.entry.time,
      value: time ?? now(),
      labelOfKey: (minutes) =>
        minutes === 0 ? words.entry.now : words.common.ago(format.duration(minutes * MINUTE)),
    });
    if (!answer) {
      return;
    }
    if ('time' in answer) {
      onChoose(answer.time);
    } else {
      onChoose(answer.minutesBack === 0 ? undefined : now() - answer.minutesBack * MINUTE);
    }
  }

  return (
    <Button
      size="sm"
      variant={time === undefined ? 'neutral' : 'inverse'}
      icon="time"
      label={shown}
      aria-label={`${words.entry.time}: ${shown}`}
      onPress={choose}
    />
  );
}
