import { profileSchema } from '@lahira/domain';
import { FormScreen } from '@components/form/FormScreen';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Text } from '@components/ui/Text';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useSaveDetails } from '@hooks/queries/useSaveDetails';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';

export function ProfileScreen() {
  const { setUp, membership: words } = useLocale().words;
  const { saveProfile } = useSaveDetails();
  const { credentials } = useAuth();
  const form = useRecordForm(profileSchema, useColleagues().me);

  return (
    <FormScreen
      savesToServer
      form={form}
      title={words.profile}
      subtitle={credentials?.email}
      onSave={saveProfile}>
      <TextField name="name" label={setUp.name} autoCapitalize="words" autoComplete="name" />
      <TextField isOptional name="regNumber" label={setUp.regNumber} autoCapitalize="characters" />
      <Text variant="small" color="textSecondary">
        {words.profileHint}
      </Text>
    </FormScreen>
  );
}
