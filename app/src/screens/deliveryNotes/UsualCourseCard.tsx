import { DELIVERY_SECTIONS, type DeliveryAnswers, type DeliveryField } from '@lahira/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { describeField, labelOfField } from '@text/describeField';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';

const QUESTIONS = DELIVERY_SECTIONS.flatMap<DeliveryField>(({ fields }) => fields);

/** Lists the answers that one tap will give. One that she has given herself shows, and stays. */
export function UsualCourseCard({ usual }: { usual: DeliveryAnswers }) {
  const locale = useLocale();
  const { usualCourse } = locale.words;
  const { setValue } = useFormContext();
  const values = useWatch();
  const offered = QUESTIONS.filter((name) => name in usual);
  const blank = offered.filter((name) => values[name] === '');
  if (offered.length === 0) {
    return null;
  }

  function accept(): void {
    for (const name of blank) {
      setValue(name, usual[name], { shouldDirty: true });
    }
  }

  const answerTo = (name: DeliveryField) => (blank.includes(name) ? usual[name] : values[name]);
  const line = (name: DeliveryField) => (
    <View key={name} accessible style={layout.row}>
      <Text variant="small" style={layout.fill}>
        {labelOfField(name, locale.words)}
      </Text>
      <Text variant="label">{describeField('deliveryNotes', name, answerTo(name), locale)}</Text>
    </View>
  );

  return (
    <Card title={usualCourse.title}>
      <View style={styles.lines}>{offered.map(line)}</View>
      <Text variant="small" color="textSecondary">
        {usualCourse.hint}
      </Text>
      {blank.length > 0 ? (
        <Button variant="soft" label={usualCourse.accept} onPress={accept} />
      ) : (
        <Notice variant="neutral" icon="ticked" message={usualCourse.accepted} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
