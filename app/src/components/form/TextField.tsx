import { useController } from 'react-hook-form';
import { Input, type InputProps } from '../ui/Input';
import { fieldNameOf } from './formPaths';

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

/** The number pad has no keys for `39+5` or `2,9`. */
const KEYBOARDS: Partial<Record<string, InputProps['keyboardType']>> = {
  gestationWeeks: 'phone-pad',
  weightGrams: 'decimal-pad',
};

export function NumberField(props: InputProps & { name: string }) {
  const keyboardType = KEYBOARDS[fieldNameOf(props.name)] ?? 'number-pad';
  return <TextField grow keyboardType={keyboardType} {...props} />;
}
