import { at, birth, dilation, everythingAt, iso } from '@lahira/domain/test/labours';
import { screen, waitFor } from '@testing-library/react-native';
import { atBedside, choose, tap, type } from '../../../../test/renderApp';

async function keyHeartRate(tens, digit) {
  await choose('Fetal heart rate', tens);
  await choose('Last digit', digit);
}

const skip = (count) => tap(...Array(count).fill('Skip'));
const button = (name) => screen.getByRole('button', { name });

describe('in a round', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside();
    await tap('Round');
  });

  it('stores a normal value at its last digit', async () => {
    await keyHeartRate('140', '4');

    expect((await app.stored()).observations).toMatchObject([{ type: 'fhr', valueNum: 144 }]);
  });

  it('does not take 140 as whole, since 144 starts the same way', async () => {
    await choose('Fetal heart rate', '140');

    expect(button('Save FHR 140')).toBeVisible();
  });

  it('says that an abnormal value waits for Save', async () => {
    await keyHeartRate('160', '4');

    expect(screen.getByText('Not saved yet. Check it, then tap Save')).toBeVisible();
  });

  it('lets no further keys store a normal value in place of an abnormal one', async () => {
    await keyHeartRate('100', '4');
    await keyHeartRate('140', '4');

    expect((await app.stored()).observations).toEqual([]);
  });

  it('stores nothing once she has typed', async () => {
    await type({ 'Fetal heart rate': '140' });
    await choose('Last digit', '4');

    expect(button('Save FHR 144')).toBeVisible();
  });

  it('waits for Save after Undo, so that she can adjust the value', async () => {
    await keyHeartRate('140', '4');
    await tap('Undo');
    await keyHeartRate('130', '4');

    expect(button('Save FHR 134')).toBeVisible();
  });

  it('waits for Save when the time would move her admission', async () => {
    await tap('Time: Now', 'Pick a time');
    await app.pick('07:30');
    await keyHeartRate('140', '4');

    expect(button('Save FHR 144')).toBeVisible();
  });

  it('asks before Skip drops a value', async () => {
    await keyHeartRate('100', '4');
    await tap('Skip');

    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });
});

describe('in a full exam', () => {
  it('waits for Save before it asks about a lower dilation', async () => {
    await atBedside([dilation('09:00', 3)]);
    await tap('Full exam');
    await skip(5);
    await choose('Dilation', '2');

    expect(button('Save Dilation 2 cm')).toBeVisible();
  });

  it('waits for Save after a long pause', async () => {
    const app = await atBedside();
    await tap('Full exam');
    await keyHeartRate('140', '4');
    app.setClock('10:40');
    await choose('Count in 10 min', '3');
    await choose('Seconds', '45');

    expect(button('Save Contractions 3 × 45 s')).toBeVisible();
  });

  it('waits for the volume of urine after the dipstick', async () => {
    await atBedside();
    await tap('Full exam');
    await skip(9);
    await choose('Protein', '−');
    await choose('Acetone', '−');

    expect(button(/^Save Urine/)).toBeVisible();
  });
});

it('waits for Save in a single entry', async () => {
  await atBedside();
  await tap('Add', 'Add FHR');
  await keyHeartRate('140', '4');

  expect(button('Save FHR 144')).toBeVisible();
});

describe('a blood pressure', () => {
  beforeEach(async () => {
    await atBedside();
    await tap('Add', 'Add BP');
  });

  it('is 120/80 after the keys 120 and 80', async () => {
    await choose('Systolic', '120');
    await choose('Diastolic', '80');

    expect(button('Save BP 120/80')).toBeVisible();
  });

  it.each([
    ['Systolic', '160/100'],
    ['Diastolic', '160 / 100'],
  ])('is taken whole from the %s box as %j', async (box, typed) => {
    await type({ [box]: typed });

    expect(button('Save BP 160/100')).toBeVisible();
  });
});

describe('while she copies a round from paper', () => {
  let app;

  beforeEach(async () => {
    app = await atBedside(everythingAt('08:00'), { clock: '12:00' });
    await tap('Round', 'Time: Now', 'Pick a time');
    await app.pick('09:30');
  });

  it('asks only what was due then', () => {
    expect(screen.getByText(/^1\/3/)).toBeVisible();
  });

  it('puts off the reminder that a copied reading leaves overdue', async () => {
    await keyHeartRate('140', '4');

    await waitFor(() =>
      expect(app.services.reminders.pending).toContainEqual(
        expect.objectContaining({ type: 'fhr', fireAt: at('12:15') }),
      ),
    );
  });

  it("asks the next column's own readings", async () => {
    await skip(3);
    await tap('Go on to 10:00');
    await skip(3);
    await choose('Temperature', '36');
    await choose('Last digit', '.8');

    expect((await app.stored()).observations).toContainEqual(
      expect.objectContaining({ valueNum: 36.8, takenAt: iso('10:00') }),
    );
  });
});

it('names the cause when a blood loss is typed as a range', async () => {
  await atBedside([birth('09:50')]);
  await tap('Add', 'Add Blood loss');
  await type({ 'Blood loss': '100-150' });
  await tap('Save');

  expect(screen.getByText('Blood loss: Enter one number, with no range or words')).toBeVisible();
});
