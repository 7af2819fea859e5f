import { signIn } from '@lahira/server/test/callers';
import { admit } from '@lahira/server/test/writes';
import { startUpgradedApi } from './version1';

const admission = admit();
const refusal = { writeId: admission.writeId, status: 'denied', reason: 'member_removed' };
let api;

beforeAll(async () => {
  api = await startUpgradedApi(`
    insert into public."writeLog"
      ("facilityId", "writeId", "caseId", "userId", "editedAt", "receivedAt", write, result, late)
    select "facilityId", '${admission.writeId}', '${admission.id}', id, now(), now(),
      '${JSON.stringify(admission)}', '${JSON.stringify(refusal)}', false
    from public.users where name = 'Dewi'`);
});
afterAll(() => api.stop());

it("lets a coordinator take in a removed member's admission that version 1 refused", async () => {
  const sari = await signIn(api, 'sari@clinic.test');

  await sari.call('POST /facility/former-member-entries', {
    decision: 'take',
    writeIds: [admission.writeId],
  });

  expect((await sari.pullAll()).cases).toContainEqual(
    expect.objectContaining({ id: admission.id }),
  );
});
