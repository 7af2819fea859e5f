import { newCoordinator } from './callers';
import { admit, create } from './writes';

/** A case that was admitted on 1 February 2026 at 00:30 in Jakarta, and writes to add to it. */
export const newCase = admit({ admittedAt: '2026-02-01T00:30:00+07:00' });
export const caseId = newCase.id;

export const timeAt = (clock, day = '02-01') => `2026-${day}T${clock}:00+07:00`;

export const birth = (fields?) => create('birth', { caseId, birthAt: timeAt('12:00'), ...fields });
export const refer = (fields?) =>
  create('referral', { caseId, decidedAt: timeAt('13:00'), ...fields });
export const closing = (fields?) =>
  create(
    'outcome',
    { caseId, mode: 'spontaneous_vaginal', ...fields },
    { editedAt: timeAt('14:00') },
  );

/** A facility with that case and these writes, and its coordinator's three views of a month. */
export async function facilityWith(api, writes) {
  const sari = await newCoordinator(api);
  await sari.push(newCase, ...writes);
  const get = async (path) => (await sari.call(`GET /facility/report${path}`)).body;
  return {
    sari,
    report: (month = '2026-02') => get(`?month=${month}`),
    register: (month = '2026-02', more = '') => get(`/register?month=${month}${more}`),
    cases: (query) => get(`/cases?month=2026-02&${query}`),
  };
}

export async function reportAfter(api, writes, month?) {
  return (await facilityWith(api, writes)).report(month);
}
