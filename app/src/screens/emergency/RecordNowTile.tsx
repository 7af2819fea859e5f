import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Tile } from '@components/ui/Tile';
import type { LabourProps } from '@components/WithLabour';
import type { Draft } from '@db/saveDrafts';
import { useIsLargeText } from '@hooks/useTextScale';
import { VARIANTS, type Variant } from '@theme/colors';
import { space } from '@theme/metrics';
import { keepBracketsTogether } from '@utils/keepTogether';
import { useRecordNow } from '../birth/useRecordNow';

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
  const isLargeText = useIsLargeText();
  const { foreground } = VARIANTS[variant];
  return (
    <Tile label={label} variant={variant} isWide={isLargeText} onPress={record}>
      <Text variant="label" color={foreground} align="center">
        {keepBracketsTogether(label)}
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
