import { assembleLabour, groupBy, type RegisterPage } from '@lahira/domain';
import { sql } from 'kysely';
import { anyOf } from '../db/anyOf';
import { recordsOf } from '../db/recordRows';
import type { Database } from '../db/tables';
import { readMonth, type FacilityMonth } from './readMonth';
import { referralRowsOf, registerRowsOf } from './registerRows';

/** About 12 kB once compressed, which a weak signal brings within the phone's time-out. */
const CASES_PER_PAGE = 100;

export async function readRegister(
  db: Database,
  month: FacilityMonth,
  after?: string,
): Promise<RegisterPage> {
  const cases = await readMonth(db, month, { after, size: CASES_PER_PAGE });
  const rows = await recordsOf(db, month.facilityId)
    .select(['entity', 'caseId', 'record'])
    .where('caseId', '=', anyOf(cases.map(({ caseId }) => caseId)))
    // The register shows no other observation.
    .where(sql<boolean>`(entity <> 'observation' or record->>'type' = 'blood_loss')`)
    .execute();
  const rowsByCase = groupBy(rows, ({ caseId }) => caseId);

  const page: RegisterPage = { register: [], referrals: [] };
  for (const { caseId, events } of cases) {
    const labour = assembleLabour(rowsByCase.get(caseId) ?? []);
    if (labour) {
      page.register.push(...registerRowsOf(labour, events));
      page.referrals.push(...referralRowsOf(labour, events));
    }
  }
  return cases.length < CASES_PER_PAGE ? page : { ...page, next: cases.at(-1)?.caseId };
}
