import {
  babiesOf,
  isBirthMode,
  isReferred,
  outcomeOfCare,
  twinNumberOf,
  type RuleCode,
} from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { TintedIcon } from '@components/ui/TintedIcon';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { describeDeaths } from '@text/describeBirth';
import { nameOfPatient } from '@text/describeCase';
import { describeCode } from '@text/describeCode';
import { describeBaby } from '@text/describeRecord';
import type { IconName } from '@theme/icons';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { joinParts } from '@utils/joinParts';

const MARKED_RULES: RuleCode[] = ['haemorrhage', 'action_line', 'alert_line'];

export const HistoryCard = memo(({ labour }: LabourProps) => {
  const locale = useLocale();
  const { words, format } = locale;
  const { navigate } = useNavigation();
  const { id, mrn, admittedAt } = labour.case;
  const outcome = outcomeOfCare(labour);
  const mode = outcome?.mode;
  const marks = MARKED_RULES.filter((code) =>
    labour.storedWarnings.some(({ ruleCode }) => ruleCode === code),
  );
  const babies = babiesOf(labour).map((birth) => {
    const { fetus, birthAt, liveBirth, babySex, weightGrams } = birth;
    const twin = twinNumberOf(labour.case, fetus);
    return joinParts([
      twin !== undefined && words.readings.baby(twin),
      twin !== undefined &&
        format.date(birthAt) !== format.date(admittedAt) &&
        format.date(birthAt),
      describeBaby({ liveBirth, babySex, weightGrams }, locale),
      birth.referredAt && words.baby.referred(words.baby.single),
    ]);
  });

  const deaths = describeDeaths(labour, locale);
  const wasReferred = isReferred({ ...labour, outcome });

  let icon: IconName = 'history';
  if (wasReferred) {
    icon = 'refer';
  } else if (deaths.length === 0 && babiesOf(labour).some(({ liveBirth }) => liveBirth)) {
    icon = 'birth';
  }

  return (
    <Touchable testID="history-card" onPress={() => navigate('Partograph', { caseId: id })}>
      <Card>
        <View style={styles.top}>
          <TintedIcon name={icon} variant={icon === 'birth' ? 'soft' : 'neutral'} />
          <View style={layout.fill}>
            <Text variant="strong" numberOfLines={2}>
              {nameOfPatient(labour.case, words)}
            </Text>
            <Text variant="small" color="textSecondary">
              {joinParts([joinParts([format.date(admittedAt), mrn]), ...babies], '\n')}
            </Text>
            {deaths.map((death) => (
              <Text key={death} variant="label">
                {death}
              </Text>
            ))}
          </View>
          <Icon name="forward" color="textSecondary" size={18} />
        </View>
        <View style={layout.wrap}>
          {labour.reopenedOutcome && (
            <Badge variant="info" icon="edit" label={words.entities.reopening} />
          )}
          {mode && mode !== 'referred_out' && (
            <Badge
              variant={isBirthMode(mode) ? 'soft' : 'neutral'}
              label={describeCode(words.codes, mode, words)}
            />
          )}
          {wasReferred && <Badge icon="refer" label={words.codes.referred} />}
          {marks.map((code) => (
            <Badge key={code} variant="warning" icon="warning" label={words.rules[code]} />
          ))}
          {labour.queuedWrites.some(({ state }) => state === 'pending') && (
            <SyncMark state="pending" />
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
