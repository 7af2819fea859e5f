import { attendedByOf, babiesOf, type Labour } from '@lahira/domain';
import { useColleagues } from '@hooks/queries/useColleagues';

/** Who counts as a baby's attendant unless she chooses one. A birth that is new will be her own entry. */
export function usePresumedAttendant(labour: Labour): (fetus: number) => string | undefined {
  const { me } = useColleagues();
  return (fetus) => {
    const birth = babiesOf(labour).find((each) => each.fetus === fetus);
    return birth ? attendedByOf({ ...birth, attendedBy: undefined }, labour.case) : me.id;
  };
}
