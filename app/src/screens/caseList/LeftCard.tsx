import { escortsOf, isBeingCorrected, isUnresolved, partLeftBehind } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';
import { EscortButton } from '../handover/EscortButton';
import { useWhatRings } from '../handover/useWhatRings';
import { WarningBand } from './card/WarningBand';
import { CaseCard } from './CaseCard';

/** A referred woman who has set off. Only a midwife who goes with her is shown what is due. */
export function LeftCard({ labour, title }: LabourProps & { title: string }) {
  const { words, format } = useLocale();
  const { navigate } = useNavigation();
  const { me, nameOf } = useColleagues();
  const now = useNow();
  const caseId = labour.case.id;
  const { leftAt, destination } = labour.referral ?? {};
  const escorts = escortsOf(labour);
  const whatRings = useWhatRings(labour);
  const leftBehind = partLeftBehind(labour, useAssessment(labour));
  const hasBabyWarning = !isBeingCorrected(labour) && leftBehind.warnings.some(isUnresolved);

  const buttons = (
    <View style={layout.wrap}>
      <EscortButton labour={labour} />
      <Button
        grow
        size="sm"
        variant="soft"
        label={words.closeCase.title}
        onPress={() => navigate('CloseCase', { caseId })}
      />
    </View>
  );

  if (escorts.includes(me.id)) {
    return (
      <>
        <CaseCard labour={labour} title={title} />
        {buttons}
      </>
    );
  }
  return (
    <Card testID="left-card" style={layout.stack}>
      <Touchable onPress={() => navigate('Partograph', { caseId })} style={layout.stack}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="heading" numberOfLines={1} ellipsizeMode="middle">
              {title}
            </Text>
            <Text variant="label" numberOfLines={2}>
              {joinParts([leftAt && words.escort.left(format.moment(leftAt, now)), destination])}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinParts([
                escorts.length > 0 && words.escort.withHer(escorts.map(nameOf).join(', ')),
                whatRings,
              ])}
            </Text>
          </View>
          <Icon name="refer" color="textSecondary" />
        </View>
        {hasBabyWarning && <WarningBand assessment={leftBehind} />}
      </Touchable>
      {buttons}
    </Card>
  );
}
