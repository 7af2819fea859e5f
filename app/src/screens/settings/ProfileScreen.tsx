import { profileSchema } from '@lahira/domain';
import { changeProfile } from '@api/services/facilityApi';
import { FormScreen } from '@components/form/FormScreen';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Text } from '@components/ui/Text';
import { useSession } from '@context/SessionContext';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';

export function ProfileScreen() {
  const { setUp, membership: words } = useLocale().words;
  const { client, sync } = useSession();
  const { credentials } = useAuth();
  const form = useRecordForm(profileSchema, useColleagues().me);

  return (
    <FormScreen
      savesToServer
      form={form}
      title={words.profile}
      subtitle={credentials?.email}
      onSave={(profile) => changeProfile(client, profile).then(() => sync.syncNow())}>
      <TextField name="name" label={setUp.name} autoCapitalize="words" autoComplete="name" />
      <TextField isOptional name="regNumber" label={setUp.regNumber} autoCapitalize="characters" />
      <Text variant="small" color="textSecondary">
        {words.profileHint}
      </Text>
    </FormScreen>
  );
}
