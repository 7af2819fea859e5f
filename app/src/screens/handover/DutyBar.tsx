import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import type { LocalLabour } from '@db/localLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useDuty } from '@hooks/queries/useDuty';
import { useGuardedAction } from '@hooks/useGuardedAction';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import { useWard } from './useWard';

const FILTERS = ['mine', 'everyone'] as const;
export type CaseFilter = (typeof FILTERS)[number];

interface Props {
  labours: LocalLabour[];
  filter: CaseFilter;
  onFilter(filter: CaseFilter): void;
}

/** Whose women Case List shows, and the way out of her shift. A midwife who works alone has none. */
export function DutyBar({ labours, filter, onFilter }: Props) {
  const { duty: words, handover } = useLocale().words;
  const { navigate } = useNavigation();
  const { colleagues } = useColleagues();
  const { mine } = useWard(labours);
  const duty = useDuty(labours);
  const goOff = useGuardedAction(duty.goOff);
  const goOn = useGuardedAction(duty.goOn);

  if (colleagues.length === 0 && duty.isOnDuty) {
    return null;
  }
  return (
    <View style={[layout.column, layout.stack, styles.bar]}>
      {colleagues.length > 0 && (
        <View style={layout.row}>
          <View role="radiogroup" aria-label={words.show} style={[layout.row, layout.grow]}>
            {FILTERS.map((option) => (
              <Button
                key={option}
                size="sm"
                role="radio"
                aria-checked={option === filter}
                variant={option === filter ? 'primary' : 'neutral'}
                label={words[option]}
                onPress={() => onFilter(option)}
              />
            ))}
          </View>
          {mine.length > 0 && (
            <Button
              size="sm"
              variant="soft"
              label={handover.handOver}
              onPress={() => navigate('HandOver')}
              style={layout.shrink}
            />
          )}
          {duty.isOnDuty && !duty.hasWomen && (
            <Button
              size="sm"
              variant="soft"
              label={words.goOff}
              onPress={goOff.run}
              style={layout.shrink}
            />
          )}
        </View>
      )}
      {!duty.isOnDuty && (
        <Notice
          icon="offDuty"
          message={words.isOff}
          action={{ label: words.goOn, onPress: goOn.run }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
