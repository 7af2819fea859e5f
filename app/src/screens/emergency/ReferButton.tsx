import { babiesHere, isStillUrgent, isUnresolved, newbornOf, splitByBaby } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { BarButton } from '@components/ui/BarButton';
import type { LabourProps } from '@components/WithLabour';
import { useAssessment } from '@hooks/useAssessment';
import { useLocale } from '@hooks/useLocale';
import { useRefer } from '@hooks/useRefer';
import { useEscort } from '../handover/useEscort';

/** Refers the mother, unless a living baby is the only one here who is still in danger. */
export function ReferButton({ labour }: LabourProps) {
  const { words } = useLocale();
  const { navigate } = useNavigation();
  const { warnings } = useAssessment(labour);
  const { hasLeftWithoutMe } = useEscort(labour);
  const urgent = warnings
    .flatMap(splitByBaby)
    .filter((warning) => isUnresolved(warning) && isStillUrgent(warning, labour));
  const mothers = hasLeftWithoutMe
    ? undefined
    : urgent.find((warning) => newbornOf(warning) === undefined);
  const ofBabyHere = urgent.find((warning) =>
    babiesHere(labour).some(({ fetus }) => fetus === newbornOf(warning)),
  );
  const refer = useRefer(labour, mothers ?? ofBabyHere ?? urgent[0]);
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
