import { contraction, dilation, fhr, iso, oxytocin } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, choose, DATABASE_NAME, tap, type } from '../../../../test/renderApp';

describe('a new reading', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside([fhr('09:30', 152)]);
    await tap('Add', 'Add FHR');
  });

  it('names the woman and her bed', () => {
    expect(screen.getByText('Siti Aminah · Bed 3')).toBeVisible();
  });

  it('starts empty', () => {
    expect(screen.getByDisplayValue('')).toBeVisible();
  });

  it('shows the last value with its age', () => {
    expect(screen.getByText('Last, 30 min ago')).toBeVisible();
    expect(screen.getByText('152')).toBeVisible();
  });

  it('starts an empty stepper from a fixed midpoint, not from the last value', async () => {
    await tap('Increase Fetal heart rate');

    expect(screen.getByRole('button', { name: 'Save FHR 135' })).toBeVisible();
  });

  describe('given a value out of range', () => {
    beforeEach(async () => {
      await type({ 'Fetal heart rate': '14' });
      await tap('Save');
    });

    it('names the range', () => {
      expect(screen.getByText('Fetal heart rate: Enter a number from 50 to 220')).toBeVisible();
    });

    it('keeps the value on screen', () => {
      expect(screen.getByDisplayValue('14')).toBeVisible();
    });
  });

  it('saves an absent heart beat with no question, and warns at once', async () => {
    await choose('Outside the scale', 'Absent');
    await tap('Save FHR Absent');

    expect(await screen.findByText('FHR Absent · 10:00 · Urgent')).toBeVisible();
  });

  it('can be undone', async () => {
    await choose('Fetal heart rate', '100');
    await tap('Save FHR 100', 'Undo');

    expect((await app.stored()).observations).toMatchObject([
      { valueNum: 152 },
      { valueNum: 100, deleted: true },
    ]);
  });

  it("closes on Android's back button, and leaves her on the chart", async () => {
    await app.pressBack();

    expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
  });

  it('asks before the back button drops a value', async () => {
    await choose('Fetal heart rate', '140');
    await app.pressBack();

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });

  describe('when the value cannot be stored', () => {
    beforeEach(async () => {
      app.services.databases.files.get(DATABASE_NAME).run('PRAGMA query_only = 1');
      await choose('Fetal heart rate', '140');
      await tap('Save FHR 140');
    });

    it('says that it was not saved', () => {
      expect(screen.getByText(/^Not saved/)).toBeVisible();
    });

    it('keeps the value on screen', () => {
      expect(screen.getByDisplayValue('140')).toBeVisible();
    });
  });
});

it('reads a temperature typed with a comma', async () => {
  const app = await atBedside();
  await tap('Add', 'Add Temp');

  await type({ Temperature: ' 36,8 ' });
  await tap('Save Temp 36.8 °C');

  expect((await app.stored()).observations).toMatchObject([{ valueNum: 36.8 }]);
});

it.each([
  ['Save', 2],
  ['Cancel', 1],
])('asks about a lower dilation, and after %s holds %i', async (answer, count) => {
  const app = await atBedside([dilation('09:00', 6)]);
  await tap('Add', 'Add Dilation');

  await choose('Dilation', '5');
  await tap('Save Dilation 5 cm', answer);

  expect((await app.stored()).observations).toHaveLength(count);
});

it('keeps the warning when oxytocin is stopped in the minute of the contractions', async () => {
  await atBedside([oxytocin('09:00', 8), contraction('10:00', 6, 40)]);

  await tap('Add', 'Add Oxytocin', 'Stop oxytocin');

  expect(screen.getByText('Saved Oxytocin stopped')).toBeVisible();
  expect(screen.getByText('Excessive contractions on oxytocin')).toBeVisible();
});

it('corrects a value and keeps its time', async () => {
  const app = await atBedside([fhr('09:30', 152)]);
  await tap('Table', /^FHR 152/, 'Edit');

  await tap('Decrease Fetal heart rate', 'Save FHR 151');

  expect((await app.stored()).observations).toMatchObject([
    { valueNum: 151, takenAt: iso('09:30') },
  ]);
});

it('keeps a deleted entry in the audit', async () => {
  await atBedside([fhr('09:30', 152)]);

  await tap('Table', /^FHR 152/, 'Delete', 'Delete', 'More', 'Audit');

  expect((await screen.findAllByTestId('audit-line'))[0]).toHaveTextContent(/^Deleted.*FHR 152/);
});
