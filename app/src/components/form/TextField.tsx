import { useController } from 'react-hook-form';
import { TextBox, type TextBoxProps } from '../ui/TextBox';

/** Like every field in this folder, it belongs to the `FormProvider` around it. */
export function TextField({ name, ...box }: TextBoxProps & { name: string }) {
  const { field, fieldState } = useController({ name });
  return (
    <TextBox
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      problem={fieldState.error?.message}
      {...box}
    />
  );
}

export function NumberField(props: TextBoxProps & { name: string }) {
  return <TextField grows keyboardType="number-pad" {...props} />;
}
