import { StyleSheet, View } from 'react-native';
import { canMoveBack, type MovedEntry } from '@hooks/queries/useMovedEntries';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { VARIANTS } from '@theme/colors';
import { space } from '@theme/metrics';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { describeMoved } from './describeMoved';

interface Props {
  entry: MovedEntry;
  isTicked: boolean;
  onToggle(): void;
}

export function MovedEntryRow({ entry, isTicked, onToggle }: Props) {
  const locale = useLocale();
  const { words, format } = locale;
  const { colors } = useTheme();
  const now = useNow();
  const title = describeMoved(entry, locale);
  const detail = words.clock.fromTo(
    format.moment(entry.stampedAt, now),
    format.moment(entry.movedTo, now),
  );
  if (!canMoveBack(entry)) {
    return <ListRow title={title} detail={detail} />;
  }
  const backgroundColor = isTicked ? colors.primary : colors.surface;
  const box = (
    <View style={[styles.box, { borderColor: colors.primary, backgroundColor }]}>
      {isTicked && <Icon name="ticked" color={VARIANTS.primary.foreground} size={18} />}
    </View>
  );
  return (
    <Touchable role="checkbox" aria-checked={isTicked} onPress={onToggle}>
      <ListRow title={title} detail={detail} trailing={box} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: space.xs,
  },
});
