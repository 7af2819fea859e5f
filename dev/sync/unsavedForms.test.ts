import { readUnsavedScreens, storeUnsavedForm } from '@db/unsavedForms';
import { filesOn, signOutOffline } from './leaving';
import { twoPhones } from './twoPhones';

const ADMISSION = {
  id: 'NewCase',
  route: { name: 'NewCase' },
  edits: [{ path: 'patientName', from: '', to: 'Half Typed' }],
};
const clinic = twoPhones();
let ward;
let dewi;

const formsOf = ({ user }) => readUnsavedScreens(ward.session().db, user.id);

beforeEach(async () => {
  ward = clinic.dewi;
  dewi = ward.session();
  await storeUnsavedForm(dewi.db, dewi.user.id, ADMISSION);
});

it('leaves no trace at sign-out, even where an unsent reading stays', async () => {
  await ward.observe(clinic.caseId);

  await signOutOffline(ward);

  expect(filesOn(ward)).not.toContain('Half Typed');
});

describe('on a shared phone', () => {
  beforeEach(async () => {
    const { email } = clinic.sari.session();
    await ward.lock().choosePin(dewi.email, '2222');
    await ward.signIn(email);
    await ward.lock().choosePin(email, '1111');
  });

  it('is not shown to her colleague', async () => {
    expect(await formsOf(ward.session())).toEqual([]);
  });

  it('stays when her colleague signs out', async () => {
    await ward.auth().signOut();

    expect(await formsOf(dewi)).toHaveLength(1);
  });

  it('goes when she signs out', async () => {
    await ward.auth().unlockAs(dewi.email, '2222');

    await ward.auth().signOut();

    expect(await formsOf(dewi)).toEqual([]);
  });
});
