import { screen } from '@testing-library/react-native';
import { atBedside, flush, tap, type } from '../../../../test/renderApp';

const NOTE = 'Drip stopped, doctor told';
let app;

async function restartAtNewNote() {
  await flush();
  await app.restart();
  await tap(/^SA/, 'Add', 'Add Note');
  await flush();
}

describe('a note that she had typed when the app was ended', () => {
  beforeEach(async () => {
    app = await atBedside();
    await tap('Add', 'Add Note');
    await type({ 'What was done or seen': NOTE });
  });

  it('is back in her next note, which says that it is not saved', async () => {
    await restartAtNewNote();

    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
    expect(screen.getByText('What you had typed is back. It is not saved yet.')).toBeVisible();
  });

  it('survives being ended again', async () => {
    await restartAtNewNote();
    await restartAtNewNote();

    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
  });

  it('does not come back once it is saved', async () => {
    await restartAtNewNote();
    await tap('Save');

    await restartAtNewNote();

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
  });

  it('does not come back once it is discarded', async () => {
    await restartAtNewNote();
    await tap('Close', 'Discard');

    await restartAtNewNote();

    expect(screen.queryByDisplayValue(NOTE)).toBeNull();
  });

  it('still waits after she has closed the sheet of a reading', async () => {
    await app.restart();
    await tap(/^SA/, 'Add', 'Add FHR', 'Close');

    await restartAtNewNote();

    expect(screen.getByDisplayValue(NOTE)).toBeVisible();
  });
});
