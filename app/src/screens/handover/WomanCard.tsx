import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { TickBox } from '@components/ui/TickBox';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { describeBed, describeCase, describePregnancy, nameOfPatient } from '@text/describeCase';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { WomanSummary } from './WomanSummary';

interface Props extends LabourProps, PropsWithChildren {
  isTicked: boolean;
  onToggle(): void;
}

/** A woman to tick or leave out, with her note as children, and then her summary. */
export function WomanCard({ labour, isTicked, onToggle, children }: Props) {
  const { words } = useLocale();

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
        <TickBox isTicked={isTicked} />
      </Touchable>
      {children}
      <WomanSummary labour={labour} />
    </Card>
  );
}
