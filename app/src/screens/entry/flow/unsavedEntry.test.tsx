import { screen } from '@testing-library/react-native';
import { atBedside, flush, tap, type } from '../../../../test/renderApp';

const NOTE = 'Drip stopped, doctor told';
let app;

async function restartAtNew(kind) {
  await flush();
  await app.restart();
  await tap(/^SA/, 'Add', `Add ${kind}`);
  await flush();
}

describe('a note that she had typed when the app was ended', () => {
  beforeEach(async () => {
    app = await atBedside();
    await tap('Add', 'Add Note');
    await type({ 'What was done or seen': NOTE });
  });

  it('is back in her next note, which says that it is not saved', async () => {
    await restartAtNew('Note');

    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
    expect(screen.getByText('What you had typed is back. It is not saved yet.')).toBeVisible();
  });

  it('survives being ended again', async () => {
    await restartAtNew('Note');
    await restartAtNew('Note');

    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
  });

  it('does not come back once it is saved', async () => {
    await restartAtNew('Note');
    await tap('Save');

    await restartAtNew('Note');

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
  });

  it('does not come back once it is discarded', async () => {
    await restartAtNew('Note');
    await tap('Close', 'Discard');

    await restartAtNew('Note');

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
  });

  it('still waits after she has closed the sheet of a reading', async () => {
    await app.restart();
    await tap(/^SA/, 'Add', 'Add FHR', 'Close');

    await restartAtNew('Note');

    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
  });
});

describe('a drug that she had typed when the app was ended', () => {
  beforeEach(async () => {
    app = await atBedside();
    await tap('Add', 'Add Drug', 'Tranexamic acid');
    await type({ Dose: '1 g IV' });
    await restartAtNew('Drug');
  });

  it('can be saved from her next drug sheet', async () => {
    await tap('Save Tranexamic acid 1 g IV');

    expect((await app.stored()).medications).toMatchObject([{ dose: '1 g IV' }]);
  });

  it('does not come back once it is saved', async () => {
    await tap('Save Tranexamic acid 1 g IV');

    await restartAtNew('Drug');

    expect(screen.queryByDisplayValue('Tranexamic acid')).toBeNull();
  });
});
