import { FACILITY_TYPES, facilityDetailsSchema, TIME_ZONES, ZONES } from '@lahira/domain';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { SelectField } from '@components/form/SelectField';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Text } from '@components/ui/Text';
import { useSaveDetails } from '@hooks/queries/useSaveDetails';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';

export function FacilityScreen() {
  const { setUp, membership: words } = useLocale().words;
  const { saveFacility } = useSaveDetails();
  const form = useRecordForm(facilityDetailsSchema, useFacility());

  return (
    <FormScreen savesToServer form={form} title={words.facility} onSave={saveFacility}>
      <TextField name="name" label={setUp.facilityName} autoCapitalize="words" />
      <SelectField name="type" label={setUp.facilityType} options={FACILITY_TYPES} />
      <TextField isOptional name="address" label={words.address} autoCapitalize="words" />
      <TextField isOptional name="phone" label={words.phone} keyboardType="phone-pad" />
      <ChoiceField
        name="timeZone"
        label={setUp.timeZone}
        options={TIME_ZONES}
        labelOf={(zone) => ZONES[zone].label}
      />
      <Text variant="small" color="textSecondary">
        {words.facilityHint}
      </Text>
    </FormScreen>
  );
}
