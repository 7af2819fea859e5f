import { newbornOf, type Warning } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';

/** Opens the referral of whoever the warning is about: the mother, or one baby. */
export function useRefer(caseId: string): (warning: Warning) => void {
  const { navigate } = useNavigation();
  return (warning) => {
    const fetus = newbornOf(warning);
    if (fetus === undefined) {
      navigate('Referral', { caseId });
    } else {
      navigate('BabyReferral', { caseId, fetus });
    }
  };
}
