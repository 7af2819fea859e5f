import { StyleSheet, View } from 'react-native';
import { space } from '@theme/metrics';
import { Subtitle } from './Subtitle';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  variant?: 'title' | 'heading';
  titleLines?: number;
}

export function TitleBlock({ title, subtitle, variant = 'heading', titleLines = 1 }: Props) {
  return (
    <View style={styles.titles}>
      <Text variant={variant} role="heading" numberOfLines={titleLines}>
        {title}
      </Text>
      <Subtitle text={subtitle} />
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, paddingRight: space.sm } });
