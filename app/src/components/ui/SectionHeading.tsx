import { StyleSheet } from 'react-native';
import { space } from '@theme/metrics';
import { Text } from './Text';

/** Names the cards below it, and sets them apart from those above. */
export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.md, marginLeft: space.xs } });
