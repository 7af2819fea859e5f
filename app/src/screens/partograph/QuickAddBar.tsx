import { isAfterBirth, isBeingCorrected } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BarButton } from '@components/ui/BarButton';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import type { CaseRoute } from '@navigation/routes';
import { space } from '@theme/metrics';
import { BabyBornButton } from '../birth/BabyBornButton';
import { useOpenEntry } from '../entry/useOpenEntry';

export function QuickAddBar({ labour }: LabourProps) {
  const { closeCase, emergency, entry, papers, quickAdd, referral, reopen } = useLocale().words;
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const isDelivered = isAfterBirth(useAssessment(labour).stage);
  const caseId = labour.case.id;
  const { add, choose } = useOpenEntry(caseId);
  const goTo = (route: CaseRoute) => () => navigate(route, { caseId });
  const bar = [styles.bar, { borderColor: colors.border }];

  if (labour.outcome) {
    return (
      <View style={bar}>
        <BarButton icon="note" label={quickAdd.addNote} onPress={() => add('note')} />
        <BarButton icon="refer" label={referral.title} onPress={goTo('Summary')} />
        <BarButton variant="primary" icon="papers" label={papers.title} onPress={goTo('Papers')} />
      </View>
    );
  }

  const addButton = <BarButton icon="add" label={quickAdd.add} onPress={choose} />;
  if (isBeingCorrected(labour)) {
    return (
      <View style={bar}>
        {addButton}
        {!isDelivered && <BabyBornButton labour={labour} />}
        <BarButton
          variant="primary"
          icon="closeCase"
          label={reopen.closeAgain}
          onPress={goTo('CloseCase')}
        />
      </View>
    );
  }

  return (
    <View style={bar}>
      <BarButton
        variant="danger"
        icon="urgent"
        label={emergency.title}
        onPress={goTo('Emergency')}
      />
      {addButton}
      {isDelivered ? (
        <BarButton icon="closeCase" label={closeCase.title} onPress={goTo('CloseCase')} />
      ) : (
        <>
          <BabyBornButton labour={labour} />
          <BarButton icon="exam" label={entry.fullExam} onPress={() => add('fullExam')} />
        </>
      )}
      <BarButton variant="primary" icon="round" label={entry.round} onPress={() => add('round')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, padding: space.xs, borderTopWidth: 1 },
});
