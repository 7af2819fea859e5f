import { babiesOf, knownAttendantOf, type Labour } from '@lahira/domain';
import { useColleagues } from '@hooks/queries/useColleagues';

/** Who counts as a baby's attendant unless she chooses one. A birth that is new will be her own entry. */
export function usePresumedAttendant(
  labour: Labour,
  outcomeMode?: string,
): (fetus: number) => string | undefined {
  const { me } = useColleagues();
  return (fetus) => {
    const birth = babiesOf(labour).find((each) => each.fetus === fetus);
    if (birth) {
      return knownAttendantOf({ ...birth, attendedBy: undefined }, labour);
    }
    const mayHaveLeft = labour.referral?.leftAt !== undefined || outcomeMode === 'referred_out';
    return mayHaveLeft ? undefined : me.id;
  };
}
