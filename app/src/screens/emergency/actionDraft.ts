import type { Draft } from '@db/saveDrafts';
import type { ActionChoice } from './actionChoices';

/** An action is a note with a code, so it reaches the chart, the audit and paper as notes do. */
export function actionDraft({ action, patient, label }: ActionChoice, notedAt: string): Draft {
  return { entity: 'note', fields: { action, patient, text: label, notedAt } };
}
