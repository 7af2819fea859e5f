import type { CareAction } from '@lahira/domain';
import type { Draft } from '@db/saveDrafts';
import type { Words } from '@i18n/locale';

/** An action is a note with a code, so it reaches the chart, the audit and paper as notes do. */
export function actionDraft(action: CareAction, notedAt: string, words: Words): Draft {
  return { entity: 'note', fields: { action, text: words.careActions[action], notedAt } };
}
