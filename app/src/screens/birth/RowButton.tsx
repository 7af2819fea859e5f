import { StyleSheet } from 'react-native';
import { Button } from '@components/ui/Button';
import { space } from '@theme/metrics';

interface Props {
  /** What its row is about, for a screen reader. */
  what: string;
  label: string;
  variant?: 'primary' | 'soft';
  onPress(): void;
}

/** The action at the end of a list row. */
export function RowButton({ what, label, variant = 'soft', onPress }: Props) {
  return (
    <Button
      size="sm"
      variant={variant}
      label={label}
      aria-label={`${what}: ${label}`}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -space.xs } });
