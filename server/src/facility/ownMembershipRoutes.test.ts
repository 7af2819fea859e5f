import { apiForTests } from '../../test/apiForTests';
import { newColleague, newCoordinator, newMember, signIn } from '../../test/callers';
import { admit, edit } from '../../test/writes';

const api = apiForTests();
let sari;

const leave = (caller) => caller.call('POST /facility/leave');

beforeEach(async () => {
  sari = await newCoordinator(api);
});

it('ends the access of a midwife who leaves', async () => {
  const dewi = await newColleague(api, sari);

  await leave(dewi);

  expect((await dewi.pull()).code).toBe('member_removed');
});

it('lets her join another facility after leaving one that she created by mistake', async () => {
  const { id, joinCode } = (await newCoordinator(api)).facility;

  await leave(sari);
  const rejoined = await newMember(
    api,
    'POST /facility/join',
    { name: 'Sari', joinCode },
    sari.email,
  );

  expect(rejoined.user.facilityId).toBe(id);
});

it('lets nobody into the facility that she left empty', async () => {
  await leave(sari);

  expect((await newColleague(api, sari)).code).toBe('wrong_join_code');
});

describe('the last coordinator', () => {
  it('cannot leave members behind', async () => {
    await newColleague(api, sari);

    expect((await leave(sari)).body.code).toBe('last_coordinator');
  });

  it('cannot leave records behind', async () => {
    await sari.push(admit());

    expect((await leave(sari)).body.code).toBe('last_coordinator');
  });

  it('can leave once her only case is deleted', async () => {
    const newCase = admit();
    await sari.push(newCase, edit(newCase, { deleted: true }));

    expect((await leave(sari)).status).toBe(204);
  });
});

describe('a case that arrives after she has left her empty facility and joined another', () => {
  const newCase = admit();
  let elsewhere;

  beforeEach(async () => {
    const { joinCode } = (await newCoordinator(api)).facility;
    await leave(sari);
    elsewhere = await newMember(api, 'POST /facility/join', { name: 'Sari', joinCode }, sari.email);
    await sari.push(newCase);
  });

  it('goes to the facility that she left', async () => {
    expect((await sari.pull()).cases).toMatchObject([{ id: newCase.id }]);
  });

  it('does not reach the other', async () => {
    expect(await elsewhere.pullAll()).toEqual({ members: expect.any(Array) });
  });

  it('leaves her a member of both', async () => {
    const { user, otherSessions } = await signIn(api, sari.email);

    expect([user.id, otherSessions[0].user.id]).toEqual([sari.user.id, elsewhere.user.id]);
  });
});
