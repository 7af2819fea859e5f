import { birth } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { ENGLISH } from '../../../test/documentDataOf';
import { atBedside, choose, tap, type } from '../../../test/renderApp';

let app;

beforeEach(async () => {
  app = await atBedside([birth('09:00', { mode: 'spontaneous_vaginal' })]);
  await tap('Close case');
});

it('shows whoever recorded the birth as its attendant', () => {
  expect(screen.getByRole('radio', { name: 'Sari' })).toBeChecked();
});

it('stores another attendant', async () => {
  await choose('Attended by', 'Traditional attendant');
  await type({ "Attendant's name": 'Mak Ijah' });
  await tap('Review', 'Close case');

  expect((await app.stored()).births).toMatchObject([
    { attendedBy: 'traditional_attendant', attendantName: 'Mak Ijah' },
  ]);
});

it('stores a final diagnosis with its code', async () => {
  await type({ [ENGLISH.words.referral.searchDiagnosis]: 'O73.0' });
  await tap(/O73\.0/, 'Review', 'Close case');

  expect((await app.stored()).outcome.icdCode).toBe('O73.0');
});

it('keeps a final diagnosis that is typed and not picked', async () => {
  await type({ [ENGLISH.words.referral.searchDiagnosis]: 'P2A0 partus spontan' });
  await tap('Review', 'Close case');

  expect((await app.stored()).outcome.diagnosisText).toBe('P2A0 partus spontan');
});
