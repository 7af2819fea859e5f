import { useController } from 'react-hook-form';
import { TimeBox, type TimeBoxProps } from '../ui/TimeBox';

export function TimeField({
  name,
  ...box
}: Omit<TimeBoxProps, 'value' | 'onChange'> & { name: string }) {
  const { field, fieldState } = useController({ name });
  return (
    <TimeBox
      value={field.value}
      onChange={field.onChange}
      problem={fieldState.error?.message}
      {...box}
    />
  );
}
