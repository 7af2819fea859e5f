import { babiesOf, isAfterBirth } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { layout } from '@theme/layout';
import { space } from '@theme/metrics';
import type { LabourViewProps } from '../partograph/LabourViewProps';
import { BabyCard } from './BabyCard';
import { BeforeBirthCard } from './BeforeBirthCard';
import { ChecksTable } from './ChecksTable';
import { showsWelcome } from './showsWelcome';
import { ThirdStageCard } from './ThirdStageCard';
import { Welcome } from './Welcome';

/** The third and fourth stage, and each baby. Between twins' births it holds only the first baby. */
export function AfterBirthView({ labour, onTapEntries }: LabourViewProps) {
  const { words } = useLocale();
  const { navigate } = useNavigation();
  const assessment = useAssessment(labour);
  const isDelivered = isAfterBirth(assessment.stage);

  return (
    <ScrollView contentContainerStyle={[layout.column, styles.view]}>
      {isDelivered && <ThirdStageCard labour={labour} />}
      {showsWelcome(labour, assessment) && <Welcome babies={babiesOf(labour).length} />}
      {babiesOf(labour).map((birth) => (
        <BabyCard key={birth.id} labour={labour} birth={birth} onTapEntries={onTapEntries} />
      ))}
      {isDelivered && <ChecksTable labour={labour} onTapEntries={onTapEntries} />}
      {!labour.outcome && <BeforeBirthCard labour={labour} isDelivered={isDelivered} />}
      <Card isList>
        <ListRow
          icon="exam"
          title={words.entities.deliveryNotes}
          onPress={() => navigate('DeliveryNotes', { caseId: labour.case.id })}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ view: { padding: space.sm, paddingTop: 0, gap: space.sm } });
