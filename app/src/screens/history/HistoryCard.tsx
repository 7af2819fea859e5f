import { babiesOf, isReferred, type RuleCode } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { SyncMark } from '@components/SyncMark';
import { Card } from '@components/ui/Card';
import { Badge } from '@components/ui/Badge';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { describeCode } from '@text/describeCode';
import { describeBaby } from '@text/describeRecord';
import { joinParts } from '@utils/joinParts';
import { layout } from '@theme/layout';

const MARKED_RULES: RuleCode[] = ['haemorrhage', 'action_line', 'alert_line'];

export const HistoryCard = memo(({ labour }: LabourProps) => {
  const locale = useLocale();
  const { words, format } = locale;
  const { navigate } = useNavigation();
  const { id, patientName, mrn, admittedAt } = labour.case;
  const mode = labour.outcome?.mode;
  const marks = MARKED_RULES.filter((code) =>
    labour.storedWarnings.some(({ ruleCode }) => ruleCode === code),
  );
  const babies = babiesOf(labour).map(({ liveBirth, babySex, weightGrams }) =>
    describeBaby({ liveBirth, babySex, weightGrams }, locale),
  );

  return (
    <Touchable testID="history-card" onPress={() => navigate('Partograph', { caseId: id })}>
      <Card>
        <View>
          <Text variant="strong" numberOfLines={2}>
            {patientName}
          </Text>
          <Text variant="small" color="textSecondary">
            {joinParts([joinParts([format.date(admittedAt), mrn]), ...babies], '\n')}
          </Text>
        </View>
        <View style={layout.wrap}>
          {mode && mode !== 'referred_out' && (
            <Badge variant="soft" label={describeCode(words.codes, mode, words)} />
          )}
          {isReferred(labour) && <Badge icon="refer" label={words.codes.referred} />}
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
