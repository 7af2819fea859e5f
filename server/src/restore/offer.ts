import { DAY } from '@lahira/domain';
import type { CallingMember } from '../auth/callers';

/** The circumstances in which a phone offers its copies. */
export interface Offer {
  sender: CallingMember;
  /** When the operator last marked a restore. */
  markedAt: number | undefined;
  now: number;
}

/** After this, no phone can write under a colleague's name until a restore is marked again. */
const PUT_BACK_PERIOD = 30 * DAY;

/** Only a copy from before a recent restore is taken. */
export function mayPutBack({ markedAt, now }: Offer, heldAt: string): boolean {
  return (
    markedAt !== undefined && Date.parse(heldAt) <= markedAt && now - markedAt < PUT_BACK_PERIOD
  );
}
