import { FACILITY_TYPES, facilityDetailsSchema, TIME_ZONES, ZONES } from '@lahira/domain';
import { changeFacility } from '@api/services/facilityApi';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { SelectField } from '@components/form/SelectField';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Text } from '@components/ui/Text';
import { useSession } from '@context/SessionContext';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';

export function FacilityScreen() {
  const { setUp, membership: words } = useLocale().words;
  const { client, sync } = useSession();
  const form = useRecordForm(facilityDetailsSchema, useFacility());

  return (
    <FormScreen
      savesToServer
      form={form}
      title={words.facility}
      onSave={(details) => changeFacility(client, details).then(() => sync.syncNow())}>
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
