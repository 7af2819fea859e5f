import { whereBorn, type Birth } from '../records/birth';
import { notedPlaceOf } from './deliveryAnswers';
import type { Labour } from './labour';

/** `whereBorn`, without a noted place that is only her twin's. */
export function whereBabyWasBorn(birth: Birth, labour: Labour): ReturnType<typeof whereBorn> {
  return whereBorn(birth, { ...labour, deliveryNotes: { place: notedPlaceOf(birth, labour) } });
}
