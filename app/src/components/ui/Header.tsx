import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@hooks/useLocale';
import { size, space } from '@theme/metrics';
import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  titleLines?: number;
}

/** A header with a back button. */
export function Header({ children, ...titles }: Props) {
  const navigation = useNavigation();
  const { words } = useLocale();
  return (
    <View style={styles.header}>
      <IconButton icon="back" label={words.common.back} onPress={navigation.goBack} />
      <TitleBlock {...titles} />
      {children}
    </View>
  );
}

/** A large header with no back button. */
export function TopHeader({ children, ...titles }: Props) {
  return (
    <View style={[styles.header, styles.top]}>
      <TitleBlock {...titles} variant="title" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch },
  top: { minHeight: 56, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
