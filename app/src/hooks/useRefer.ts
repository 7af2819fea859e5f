import { babiesOf, newbornOf, splitByBaby, type Labour, type Warning } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';

/**
 * Opens the referral of whoever the warning is about: the mother, or the baby who needs it most.
 * Undefined if every baby that it is about has died.
 */
export function useRefer(labour: Labour, warning?: Warning): (() => void) | undefined {
  const { navigate } = useNavigation();
  const caseId = labour.case.id;
  if (!warning || newbornOf(warning) === undefined) {
    return () => navigate('Referral', { caseId });
  }
  const living = babiesOf(labour).filter(({ liveBirth, diedAt }) => liveBirth && !diedAt);
  const ofLiving = splitByBaby(warning).filter((own) =>
    living.some(({ fetus }) => fetus === newbornOf(own)),
  );
  const mostPressing = ofLiving.find(({ urgent }) => urgent) ?? ofLiving[0];
  const fetus = mostPressing ? newbornOf(mostPressing) : undefined;
  return fetus === undefined ? undefined : () => navigate('BabyReferral', { caseId, fetus });
}
