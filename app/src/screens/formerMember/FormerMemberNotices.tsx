import { useNavigation } from '@react-navigation/native';
import { Strip } from '@components/ui/Strip';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';

/** Always in view, because the entries may be about a woman in labour who is on no other screen. */
export function FormerMemberNotices() {
  const { formerMemberEntries: words } = useLocale().words;
  const { navigate } = useNavigation();
  const { me, withWaitingEntries } = useColleagues();
  if (me.role !== 'coordinator') {
    return null;
  }
  return withWaitingEntries.map(({ id, name, formerMemberEntries = 0 }) => (
    <Strip
      key={id}
      icon="members"
      message={words.notice(name, formerMemberEntries)}
      onPress={() => navigate('FormerMemberEntries')}
    />
  ));
}
