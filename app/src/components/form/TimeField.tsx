import { useController } from 'react-hook-form';
import { TimeInput, type TimeInputProps } from '../ui/TimeInput';

export function TimeField({
  name,
  ...box
}: Omit<TimeInputProps, 'value' | 'onChange'> & { name: string }) {
  const { field, fieldState } = useController({ name });
  return (
    <TimeInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...box}
    />
  );
}
