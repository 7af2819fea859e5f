import { babiesOf, MINUTE, minuteOf, type Labour } from '@lahira/domain';
import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '@components/ui/useDialogs';
import type { Draft } from '@db/saveDrafts';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { describeCase } from '@text/describeCase';
import { checkBirthOrder } from './birthOrder';

/** Gives the corrections to save with a one-tap entry. Undefined means do not save. */
export type ConfirmOrder = (time: string) => Promise<Draft[] | undefined>;

/** Two taps that are meant for one birth come within this time. */
const SAME_BIRTH_WITHIN = 3 * MINUTE;

export function useConfirmBirthOrder(labour: Labour, fetus: number): ConfirmOrder {
  const { words, format } = useLocale();
  const { navigate } = useNavigation();
  const { showToast } = useOverlays();
  const dialogs = useDialogs();
  const { nameOf } = useColleagues();
  const notes = labour.deliveryNotes;

  /** A tap, also a colleague's, turns the first twin's button into the second's under her thumb. */
  async function confirmAnotherBaby(birthAt: string): Promise<boolean> {
    const justRecorded = babiesOf(labour).find(
      ({ createdAt }) => Date.parse(birthAt) - Date.parse(createdAt) < SAME_BIRTH_WITHIN,
    );
    if (!justRecorded) {
      return true;
    }
    return dialogs.confirm({
      title: words.nextTwin.title(fetus),
      subtitle: describeCase(labour.case, words),
      message: words.nextTwin.message(nameOf(justRecorded.recordedBy), justRecorded.fetus),
      yes: words.birth.twinBorn(fetus),
    });
  }

  async function offerToClearPlacenta(placentaAt: string): Promise<Draft[] | undefined> {
    const agrees = await dialogs.confirm({
      title: words.earlyPlacenta.title,
      subtitle: describeCase(labour.case, words),
      message: words.earlyPlacenta.message(format.clock(placentaAt)),
      yes: words.earlyPlacenta.recordBirth,
    });
    return agrees
      ? [{ entity: 'deliveryNotes', before: notes, fields: { placentaAt: undefined } }]
      : undefined;
  }

  return async (birthAt) => {
    if (!(await confirmAnotherBaby(birthAt))) {
      return undefined;
    }
    const problem = checkBirthOrder({ fetus, birthAt }, babiesOf(labour), notes?.placentaAt);
    if (problem === 'births_out_of_order') {
      showToast(words.validation[problem]);
      navigate('Birth', { caseId: labour.case.id, fetus });
      return undefined;
    }
    // The placenta belonged to the birth that she deleted, and must not return with this one.
    if (notes && labour.births.some((birth) => birth.fetus === fetus && birth.deleted)) {
      const fields = {
        placentaAt: undefined,
        placentaComplete: undefined,
        placentaBeforeArrival: undefined,
      };
      return [{ entity: 'deliveryNotes', before: notes, fields }];
    }
    return problem && notes?.placentaAt ? offerToClearPlacenta(notes.placentaAt) : [];
  };
}

export function useConfirmPlacentaOrder(labour: Labour): ConfirmOrder {
  const { words } = useLocale();
  const { showToast } = useOverlays();

  return async (placentaAt) => {
    if (babiesOf(labour).some(({ birthAt }) => minuteOf(birthAt) > minuteOf(placentaAt))) {
      showToast(words.validation.time_before_birth);
      return undefined;
    }
    return [];
  };
}
