import { babiesOf, isAboutNewborn, newbornOf, type Labour, type Warning } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';

/**
 * Opens the referral of whoever the warning is about: the mother, or one baby. Undefined if every
 * baby that it is about has died.
 */
export function useRefer(labour: Labour, warning?: Warning): (() => void) | undefined {
  const { navigate } = useNavigation();
  const caseId = labour.case.id;
  if (!warning || newbornOf(warning) === undefined) {
    return () => navigate('Referral', { caseId });
  }
  const living = babiesOf(labour).filter(
    ({ fetus, liveBirth, diedAt }) => liveBirth && !diedAt && isAboutNewborn(warning, fetus),
  );
  const baby = living.find(({ fetus }) => fetus === newbornOf(warning)) ?? living[0];
  return baby ? () => navigate('BabyReferral', { caseId, fetus: baby.fetus }) : undefined;
}
