import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { describeBed, describeCase, describePregnancy, nameOfPatient } from '@text/describeCase';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';
import { Summary } from './Summary';

interface Props extends LabourProps, PropsWithChildren {
  isTicked: boolean;
  onToggle(): void;
}

/** A woman to tick or leave out, with her note as children, and then her summary. */
export function WomanCard({ labour, isTicked, onToggle, children }: Props) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const boxColors = isTicked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.borderStrong };

  return (
    <Card testID="handover-card" style={layout.stack}>
      <Touchable
        role="checkbox"
        aria-label={describeCase(labour.case, words)}
        aria-checked={isTicked}
        onPress={onToggle}
        style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong">{nameOfPatient(labour.case, words)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinParts([describeBed(labour.case, words), describePregnancy(labour.case, words)])}
          </Text>
        </View>
        <View style={[styles.box, boxColors]}>
          {isTicked && <Icon name="ticked" color="onPrimary" size={20} />}
        </View>
      </Touchable>
      {children}
      <Summary labour={labour} />
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: space.sm,
  },
});
