import type { Handover } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useTheme } from '@hooks/useTheme';
import { radius, space } from '@theme/metrics';

interface Props {
  handover: Handover;
  numberOfLines?: number;
}

export function HandoverNote({ handover: { recordedBy, createdAt, note }, numberOfLines }: Props) {
  const { words, format } = useLocale();
  const { colors } = useTheme();
  const { nameOf } = useColleagues();
  const now = useNow();

  return (
    <View style={[styles.note, { backgroundColor: colors.surfaceSecondary }]}>
      <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
        {words.handover.noteBy(nameOf(recordedBy), format.moment(createdAt, now))}
      </Text>
      {note !== undefined && (
        <Text variant="label" numberOfLines={numberOfLines}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.control },
});
