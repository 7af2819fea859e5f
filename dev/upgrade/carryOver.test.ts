import { databaseNameOf } from '@session/openWorkplace';
import { filesOn } from '../sync/leaving';
import stored from './fixtures/v1/phone.json';
import { OPEN_CASE, startUpgradedApi, startUpgradedPhone, TWINS } from './version1';

const { email, user } = JSON.parse(stored.keystore.credentials);
let api;
let phone;

beforeEach(async () => {
  api = await startUpgradedApi();
  phone = await startUpgradedPhone(api, { isSignedOut: true });
});
afterEach(() => {
  phone.discard();
  return api.stop();
});

async function waitingReadingAfterSync() {
  await phone.sync();
  return (await phone.labour(OPEN_CASE)).observations.filter(({ valueNum }) => valueNum === 38.2);
}

const SENT = [{ recordedBy: user.id, version: 1 }];

describe('the database that she left at sign-out in version 1', () => {
  it('has its reading sent when she signs in again', async () => {
    await phone.signIn(email);

    expect(await waitingReadingAfterSync()).toMatchObject(SENT);
  });

  it('joins a database that a colleague is using', async () => {
    await phone.signIn('sari@clinic.test');
    await phone.sync();

    await phone.signIn(email);

    expect(await waitingReadingAfterSync()).toMatchObject(SENT);
  });

  it('loses the records that the server has at the first start', () => {
    expect(filesOn(phone)).not.toContain(TWINS);
  });

  it('has its reading sent in her name when only a colleague signs in', async () => {
    await phone.signIn('sari@clinic.test');
    await phone.sync();

    expect(await waitingReadingAfterSync()).toMatchObject(SENT);
  });

  it('is copied once if the app was ended before it was deleted', async () => {
    jest.spyOn(phone.services.databases, 'remove').mockRejectedValueOnce(new Error('ended'));
    await expect(phone.signIn(email)).rejects.toThrow('ended');

    await phone.restart();

    expect(await waitingReadingAfterSync()).toMatchObject(SENT);
  });

  it('is deleted afterwards', async () => {
    await phone.signIn(email);

    expect([...phone.services.databases.files.keys()]).toEqual([databaseNameOf(user.facilityId)]);
  });
});
