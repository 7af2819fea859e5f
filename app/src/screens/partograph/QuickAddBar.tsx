import { isAfterBirth, isBeingCorrected, typesInOrder, type Stage } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useTheme } from '@hooks/useTheme';
import { BEFORE_BIRTH_TYPES, phaseOf, viewOf } from '@observations/observationViews';
import { space } from '@theme/metrics';
import { BabyBornButton } from '../birth/BabyBornButton';
import type { EntryKind } from '../entry/inputs';
import { useOpenEntry } from '../entry/useOpenEntry';

function kindsOffered(stage: Stage): EntryKind[] {
  const observations = typesInOrder((type) => viewOf(type).quickAdd[phaseOf(stage)]);
  const takenEarlier = isAfterBirth(stage) ? BEFORE_BIRTH_TYPES : [];
  return [...observations, 'oxytocin', 'drug', 'note', ...takenEarlier];
}

export function QuickAddBar({ labour }: LabourProps) {
  const { words } = useLocale();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const { stage } = useAssessment(labour);
  const caseId = labour.case.id;
  const { add } = useOpenEntry(caseId);
  const isDelivered = isAfterBirth(stage);
  const isFirstStage = !isDelivered && stage !== 'second';
  const bar = [styles.bar, { borderColor: colors.border }];

  if (labour.outcome) {
    return (
      <View style={[bar, styles.row]}>
        <Button
          grow
          variant="soft"
          icon="add"
          label={words.shortTypes.note}
          aria-label={words.entry.add(words.shortTypes.note)}
          onPress={() => add('note')}
        />
        <Button
          grow
          variant="soft"
          icon="refer"
          label={words.referral.title}
          onPress={() => navigate('Referral', { caseId })}
        />
      </View>
    );
  }
  return (
    <View style={bar}>
      <ScrollView
        key={String(isDelivered)}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}>
        {kindsOffered(stage).map((kind) => (
          <Button
            key={kind}
            size="sm"
            variant="neutral"
            label={`+ ${words.shortTypes[kind]}`}
            aria-label={words.entry.add(words.shortTypes[kind])}
            onPress={() => add(kind)}
          />
        ))}
        {isFirstStage && <BabyBornButton labour={labour} size="sm" />}
        {stage === 'second' && (
          <Button
            size="sm"
            variant="soft"
            label={words.entry.fullExam}
            onPress={() => add('fullExam')}
          />
        )}
      </ScrollView>
      {isBeingCorrected(labour) ? (
        <View style={styles.row}>
          <Button
            grow
            icon="closeCase"
            label={words.reopen.closeAgain}
            onPress={() => navigate('CloseCase', { caseId })}
          />
        </View>
      ) : (
        <View style={styles.row}>
          {isFirstStage && (
            <Button
              grow
              variant="soft"
              label={words.entry.fullExam}
              onPress={() => add('fullExam')}
            />
          )}
          {stage === 'second' && <BabyBornButton labour={labour} />}
          {isDelivered && (
            <Button
              grow
              variant="soft"
              label={words.closeCase.title}
              onPress={() => navigate('CloseCase', { caseId })}
            />
          )}
          <Button grow icon="round" label={words.entry.round} onPress={() => add('round')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingVertical: space.xs, gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
});
