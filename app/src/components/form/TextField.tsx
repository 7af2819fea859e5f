import { useController } from 'react-hook-form';
import { Input, type InputProps } from '../ui/Input';

/** Like every field in this folder, it belongs to the `FormProvider` around it. */
export function TextField({ name, ...box }: InputProps & { name: string }) {
  const { field, fieldState } = useController({ name });
  return (
    <Input
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...box}
    />
  );
}

export function NumberField(props: InputProps & { name: string }) {
  return <TextField grow keyboardType="number-pad" {...props} />;
}
