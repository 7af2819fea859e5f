import { useNavigation } from '@react-navigation/native';
import { Strip } from '@components/ui/Strip';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';

/** Always in view, because the entries may be about a woman in labour who is on no other screen. */
export function HandedOverNotices() {
  const { handedOver: words } = useLocale().words;
  const { navigate } = useNavigation();
  const { me, withHandedOverEntries } = useColleagues();
  if (me.role !== 'coordinator') {
    return null;
  }
  return withHandedOverEntries.map(({ id, name, handedOver = 0 }) => (
    <Strip
      key={id}
      icon="members"
      message={words.notice(name, handedOver)}
      onPress={() => navigate('HandedOver')}
    />
  ));
}
