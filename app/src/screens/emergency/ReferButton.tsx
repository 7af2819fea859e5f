import { isUnresolved, newbornOf } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { BarButton } from '@components/ui/BarButton';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useRefer } from '@hooks/useRefer';

/** Refers the mother, unless a living baby is the only one with an urgent warning. */
export function ReferButton({ labour }: LabourProps) {
  const { words } = useLocale();
  const { navigate } = useNavigation();
  const urgent = useAssessment(labour).warnings.filter(
    (warning) => isUnresolved(warning) && warning.urgent,
  );
  const mothers = urgent.find((warning) => newbornOf(warning) === undefined);
  const refer = useRefer(labour, mothers ?? urgent[0]);
  const referMother = () => navigate('Referral', { caseId: labour.case.id });
  return (
    <BarButton
      variant="inverse"
      icon="refer"
      label={words.warnings.refer}
      onPress={refer ?? referMother}
    />
  );
}
