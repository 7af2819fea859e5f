import { CARE_ACTIONS, type Note } from '@lahira/domain';
import type { Words } from '@i18n/locale';

/** An action in the reader's language. Free text, or a newer release's action, is shown as stored. */
export function describeNote(
  { action, text }: Pick<Note, 'action' | 'text'>,
  words: Words,
): string {
  return action && CARE_ACTIONS.includes(action) ? words.careActions[action] : text;
}
