import { caseAdmitted, everythingAt, iso, temp } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { saveHeartRate, timesOf } from '../../../../test/readings';
import { atBedside, choose, tap } from '../../../../test/renderApp';

describe('a round', () => {
  describe('after its first save', () => {
    let app;

    beforeEach(async () => {
      app = await atBedside();
      await tap('Round');
      await saveHeartRate();
    });

    it('has stored that reading', async () => {
      expect((await app.stored()).observations).toMatchObject([{ type: 'fhr' }]);
    });

    it('shows the next type', () => {
      expect(screen.getByRole('heading', { name: 'Contractions' })).toBeVisible();
    });
  });

  it('goes on to whatever else is due', async () => {
    await atBedside([
      ...everythingAt('09:30').filter(({ record }) => record.type !== 'temp'),
      temp('08:00', 37),
    ]);

    await tap('Round', 'Skip', 'Skip', 'Skip');

    expect(screen.getByRole('heading', { name: 'Temperature' })).toBeVisible();
  });

  it('takes the rest of the vaginal examination with a dilation that is due', async () => {
    await atBedside(everythingAt('09:30').filter(({ record }) => record.type !== 'dilation'));

    await tap('Round', 'Skip', 'Skip', 'Skip', 'Skip');

    expect(screen.getByRole('heading', { name: 'Descent' })).toBeVisible();
  });

  it('leaves a skipped item due', async () => {
    await atBedside(everythingAt('09:20'));
    await tap('Round');

    await saveHeartRate();
    await tap('Skip', 'Skip');

    expect(screen.getByTestId('due')).toHaveTextContent('Contractions 10 min late');
  });

  it('goes back a sheet when she undoes a save', async () => {
    await atBedside();
    await tap('Round');
    await saveHeartRate();

    await tap('Undo');

    expect(screen.getByRole('heading', { name: 'Fetal heart rate' })).toBeVisible();
  });

  it('asks for each twin', async () => {
    const app = await atBedside([caseAdmitted('08:00', { fetusCount: 2 })]);
    await tap('Round');

    await saveHeartRate('140');
    await saveHeartRate('130');

    expect((await app.stored()).observations).toMatchObject([
      { fetus: 1, valueNum: 140 },
      { fetus: 2, valueNum: 130 },
    ]);
  });
});

it('gives a full exam one time, however long it takes', async () => {
  const app = await atBedside();
  await tap('Full exam');
  await saveHeartRate();

  app.setClock('10:04');
  await choose('Count in 10 min', '0');
  await tap('Save Contractions 0');

  expect(await timesOf(app)).toEqual([iso('10:00'), iso('10:00')]);
});

describe('the time of an entry', () => {
  it('can be a few minutes ago', async () => {
    const app = await atBedside();
    await tap('Add', 'Add FHR', 'Time: Now');

    await choose('Time', '10 min ago');
    await saveHeartRate();

    expect(await timesOf(app)).toEqual([iso('09:50')]);
  });

  it('is yesterday, once she says so, for 23:55 chosen at 00:05', async () => {
    const app = await atBedside([], { clock: '00:05+1' });
    await tap('Add', 'Add FHR', 'Time: Now', 'Pick a time');

    await app.pick('23:55+1');
    await tap('Yesterday');
    await saveHeartRate();

    expect(await timesOf(app)).toEqual([iso('23:55')]);
  });

  it.each([
    ['10:05', 1],
    ['10:06', 0],
  ])('at %s, when it is 10:00, stores %i', async (clock, count) => {
    const app = await atBedside();
    await tap('Add', 'Add FHR', 'Time: Now', 'Another day');

    await app.pick(clock);
    await saveHeartRate();

    expect(await timesOf(app)).toHaveLength(count);
  });

  it('moves the admission, if she agrees, when it comes before it', async () => {
    const app = await atBedside();
    await tap('Add', 'Add FHR', 'Time: Now', 'Pick a time');
    await app.pick('07:30');
    await saveHeartRate();

    await tap('Move admission');

    expect((await app.stored()).case.admittedAt).toBe(iso('07:30'));
  });

  it('corrects an admission that a fast phone dated tomorrow', async () => {
    const app = await atBedside([caseAdmitted('08:00+1', { createdAt: iso('08:00') })]);
    await tap('Add', 'Add FHR');
    await saveHeartRate();

    await tap('Move admission');

    expect((await app.stored()).case.admittedAt).toBe(iso('10:00'));
  });

  it('steps on by 30 minutes while she copies paper notes', async () => {
    const app = await atBedside();
    await tap('Add', 'Add FHR', 'Time: Now', 'Pick a time');
    await app.pick('08:00');

    await saveHeartRate();
    await tap('Go on to 08:30');
    await saveHeartRate();

    expect(await timesOf(app)).toEqual([iso('08:00'), iso('08:30')]);
  });
});
