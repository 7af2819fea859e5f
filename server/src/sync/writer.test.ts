import { randomUUID } from 'node:crypto';
import { toIso } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator } from '../../test/callers';
import { admit } from '../../test/writes';

const api = apiForTests();
const newCase = admit();
let sari;

async function auditOfCarried(authorId, authorProfile?) {
  const sentAt = toIso(Date.now());
  await sari.call('POST /sync', { sentAt, authorId, authorProfile, writes: [newCase] });
  return (await sari.call(`GET /cases/${newCase.id}/audit`)).body;
}

beforeEach(async () => {
  sari = await newCoordinator(api);
});

describe('a carried write', () => {
  it('bears the name of an author whom the server has lost', async () => {
    expect(await auditOfCarried(randomUUID(), { name: 'Ani' })).toMatchObject([
      { status: 'ok', userName: 'Ani', sentBy: sari.user.id },
    ]);
  });

  it('is denied if neither the server nor the phone can name its author', async () => {
    expect(await auditOfCarried(randomUUID())).toMatchObject([{ status: 'denied' }]);
  });

  it('cannot bear the name of a member of another facility', async () => {
    const { user } = await newCoordinator(api);

    expect(await auditOfCarried(user.id, { name: 'Ani' })).toMatchObject([
      { status: 'denied', userId: sari.user.id },
    ]);
  });

  it('cannot rename a member', async () => {
    const { user } = await newColleague(api, sari);

    expect(await auditOfCarried(user.id, { name: 'Ani' })).toMatchObject([{ userName: 'Dewi' }]);
  });
});
