import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Tile } from '@components/ui/Tile';
import type { LabourProps } from '@components/WithLabour';
import type { Draft } from '@db/saveDrafts';
import { VARIANTS, type Variant } from '@theme/colors';
import { space } from '@theme/metrics';
import { useRecordNow } from '../birth/useRecordNow';

/** With larger text than this, the longest word no longer fits a third of a small phone. */
const LARGE_TEXT = 1.15;

interface Props extends LabourProps {
  label: string;
  variant: Variant;
  /** It can still be recorded again. */
  isDone?: boolean;
  draftAt(time: string): Draft;
}

/** Records a sign or an action at this moment, with Undo. */
export function RecordNowTile({ labour, label, variant, isDone, draftAt }: Props) {
  const record = useRecordNow(labour, label, draftAt);
  const { fontScale } = useWindowDimensions();
  const { foreground } = VARIANTS[variant];
  return (
    <Tile label={label} variant={variant} isWide={fontScale > LARGE_TEXT} onPress={record}>
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
      {isDone && (
        <View style={styles.tick}>
          <Icon name="ticked" color={foreground} size={14} />
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({ tick: { position: 'absolute', top: 2, right: space.xs } });
