import type { Draft } from '@db/saveDrafts';
import { OXYTOCIN } from '../entry/entryDraft';

export const USUAL_DOSE = '10 U IM';

export function injectionDraft(givenAt: string): Draft {
  return {
    entity: 'medication',
    fields: { kind: 'oxytocin', name: OXYTOCIN, dose: USUAL_DOSE, givenAt },
  };
}
