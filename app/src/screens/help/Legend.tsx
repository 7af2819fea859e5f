import { View } from 'react-native';
import { LEGEND_MARK_SIZE, legendOf } from '@chart/legend';
import { Shapes } from '@components/chart/Shapes';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { useTextScale } from '@hooks/useTextScale';
import { layout } from '@theme/layout';

const ENLARGED = 1.4;

export function Legend() {
  const scale = ENLARGED * useTextScale();
  return legendOf(useLocale().words).map(({ shapes, meaning }) => (
    <View key={meaning} style={layout.row}>
      <Shapes shapes={shapes} left={0} scale={scale} {...LEGEND_MARK_SIZE} />
      <Text variant="small" style={layout.fill}>
        {meaning}
      </Text>
    </View>
  ));
}
