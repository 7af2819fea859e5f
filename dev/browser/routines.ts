import { everythingAt } from '@lahira/domain/test/labours';
import { newEmail } from '@lahira/server/test/callers';

export async function signIn(phone, { inbox }, email = newEmail()) {
  const { signIn: words } = phone.words;
  await phone.type({ [words.email]: email });
  await phone.tap(words.sendCode);
  await phone.box(words.code).waitFor();
  await phone.type({ [words.code]: inbox.codeFor(email) });
  await phone.tap(words.submit);
}

export async function createFacility(phone, name) {
  await phone.choose('Your facility', 'Create a new one');
  await phone.type({ 'Your name': name, 'Facility name': 'Klinik Mawar' });
  await phone.select('Type of facility', 'Clinic');
  await phone.tap('Continue');
}

export async function admitThroughForm(phone) {
  await phone.tap('New case');
  await phone.type({
    'Patient name': 'Siti Aminah',
    Age: '26',
    Gestation: '39',
    Gravida: '2',
    Para: '1',
  });
  await phone.choose('Membranes', 'Intact');
  await phone.tap('Start partograph');
}

/** Case List, half an hour after everything was last recorded. */
export async function atCaseList(clinic) {
  await clinic.admit(...everythingAt('09:30'));
  return clinic.phoneOf(clinic.sari);
}

/** What reached the server for 10:00. */
export const recorded =
  ({ sari }) =>
  async () =>
    ((await sari.pull()).observations ?? [])
      .filter(({ takenAt }) => takenAt === '2027-01-07T03:00:00.000Z')
      .map(({ type, valueNum, valueNum2, code, code2 }) =>
        [type, valueNum, valueNum2, code, code2].filter(Boolean).join(' '),
      );
