import { randomBytes } from 'node:crypto';
import { toIso } from '@lahira/domain';

/** The fields of a note of the greatest length, in text that hardly compresses. */
export function longNote() {
  return { text: randomBytes(1500).toString('base64'), notedAt: toIso(Date.now()) };
}
