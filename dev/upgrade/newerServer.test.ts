import { readMembers } from '@db/members';
import { hasUnknownRecords } from '@db/records';
import { ratesOn, syncInTurn, twoPhones } from '../sync/twoPhones';

const facility = twoPhones();

/** Changes each sync reply that Dewi's phone gets, as a newer server would. */
function answerDewiWith(change) {
  facility.dewi.session().client.interceptors.response.use((response) => {
    change(response.data);
    return response;
  });
}

it('goes on syncing past a member with an unknown role', async () => {
  const { sari, dewi, caseId } = facility;
  await sari.observe(caseId, 150);
  answerDewiWith((page) => {
    page.members = [{ id: 'ayu', name: 'Ayu', role: 'student', removed: false }];
  });

  await syncInTurn(sari, dewi);

  expect(await ratesOn(dewi, caseId)).toEqual([150]);
});

it("keeps a member's unknown field", async () => {
  answerDewiWith((page) => {
    page.members = [{ id: 'ayu', name: 'Ayu', role: 'midwife', removed: false, shift: 'night' }];
  });

  await facility.dewi.sync();

  expect(await readMembers(facility.dewi.session().db)).toContainEqual(
    expect.objectContaining({ shift: 'night' }),
  );
});

it.each([
  ['reason', { status: 'denied', reason: 'case_locked' }],
  ['status', { status: 'case_locked' }],
])('shows a write as denied for an unknown %s', async (_, result) => {
  const { dewi, caseId } = facility;
  await dewi.observe(caseId);
  answerDewiWith(({ results }) => Object.assign(results[0], result));

  await dewi.sync();

  expect((await dewi.labour(caseId)).deniedWrites).toMatchObject([{ reason: 'case_locked' }]);
});

describe('an unknown list', () => {
  beforeEach(async () => {
    answerDewiWith((page) => {
      page.scans = [{ id: 'scan', caseId: facility.caseId, version: 1 }];
    });
    await facility.dewi.sync();
    await facility.dewi.restart();
  });

  it('is kept with its case across a restart', async () => {
    expect((await facility.dewi.labour(facility.caseId)).unknownRecords).toEqual([
      { id: 'scan', entity: 'scans' },
    ]);
  });

  it('makes the phone ask for an update', async () => {
    expect(await hasUnknownRecords(facility.dewi.session().db)).toBe(true);
  });
});
