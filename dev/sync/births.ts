import { MINUTE, startOfMinute, toIso } from '@lahira/domain';
import { birthDraft } from '@screens/birth/birthDraft';

const START = startOfMinute(Date.now());

export const minutesAgo = (minutes) => toIso(START - minutes * MINUTE);

/** Records or edits the first baby, as Baby born and the birth form do. */
export async function recordBirth(phone, caseId, fields) {
  return phone.save(caseId, birthDraft(await phone.labour(caseId), 1, fields));
}
