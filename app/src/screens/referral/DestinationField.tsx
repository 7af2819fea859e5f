import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '@components/form/TextField';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { useRecentDestinations } from '@hooks/queries/useRecentDestinations';
import { useLocale } from '@hooks/useLocale';

export function DestinationField() {
  const { fields, referralForm } = useLocale().words;
  const { data: recent = [] } = useRecentDestinations();
  const { setValue } = useFormContext();
  const destination: string = useWatch({ name: 'destination' });

  return (
    <>
      <TextField name="destination" label={fields.destination} autoCapitalize="words" />
      {recent.length > 0 && (
        <ChoiceGroup
          label={referralForm.recent}
          options={recent}
          labelOf={(name) => name}
          chosen={[destination]}
          onPress={(name) => setValue('destination', name)}
        />
      )}
    </>
  );
}
