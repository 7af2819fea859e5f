import { MINUTE, minuteOf, startOfMinute, toIso } from '@lahira/domain';
import { useController } from 'react-hook-form';
import { TimeField } from '@components/form/TimeField';
import { KeyPad } from '@components/ui/KeyPad';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';

interface Props {
  name: string;
  label: string;
  canClear?: boolean;
  /** The time that the keys count from. Without it there are none. */
  from?: number;
  minutes: number[];
}

/** A time field, with keys that reach the likeliest times in one tap. */
export function QuickTimeField({ from, minutes, ...box }: Props) {
  const { format } = useLocale();
  const now = useNow();
  const { field } = useController({ name: box.name });
  const times = from === undefined ? [] : minutes.map((offset) => from + offset * MINUTE);
  const keys = times.map((time) => ({
    label: format.clock(time),
    isChosen: field.value !== '' && minuteOf(field.value) === startOfMinute(time),
    isDisabled: startOfMinute(time) > now,
    onPress: () => field.onChange(toIso(time)),
  }));

  return (
    <>
      <TimeField {...box} />
      {keys.length > 0 && <KeyPad label={box.label} keys={keys} columns={keys.length} />}
    </>
  );
}
