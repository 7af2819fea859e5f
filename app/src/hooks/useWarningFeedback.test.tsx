import { caseAdmitted, fhr } from '@lahira/domain/test/labours';
import { atBedside, flush, renderApp, tap } from '../../test/renderApp';

it('gives a short buzz for a save', async () => {
  const { services } = await atBedside();

  await tap('Emergency', 'Help called');

  expect(services.feedback.buzzes).toEqual(['saved']);
});

describe('a save that opens a warning', () => {
  let feedback;

  beforeEach(async () => {
    ({ feedback } = (await atBedside()).services);
    await tap('Emergency', 'Cord prolapse');
    await flush();
  });

  it('ends on the buzz of a warning', () => {
    expect(feedback.buzzes).toEqual(['saved', 'warning']);
  });

  it('is announced with the woman and the finding', () => {
    expect(feedback.announcements).toEqual([
      expect.stringMatching(/Urgent.*Siti Aminah.*Cord prolapse/),
    ]);
  });
});

it('does not buzz again for a warning that was already open', async () => {
  const { services } = await renderApp({ entries: [caseAdmitted('08:00'), fhr('09:55', 90)] });

  await tap(/^SA/);

  expect(services.feedback.buzzes).toEqual([]);
});
