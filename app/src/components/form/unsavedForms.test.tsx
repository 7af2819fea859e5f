import { storeUnsavedForm } from '@db/unsavedForms';
import {
  birth,
  CASE_ID,
  caseAdmitted,
  closing,
  fhr,
  iso,
  newerCopy,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { unsyncedWrites } from '@db/readOutbox';
import { readUnsavedScreens } from '@db/unsavedForms';
import { AS_MEMBER, SARI } from '../../../test/oldSqlite';
import {
  atBedside,
  choose,
  DATABASE_NAME,
  flush,
  renderApp,
  tap,
  type,
} from '../../../test/renderApp';

const RESTORED = 'What you had typed is back. It is not saved yet.';
const born = birth('09:00', { mode: 'spontaneous_vaginal', apgar5: 9 });
let app;

describe('an admission that was half filled when the app was ended', () => {
  async function finishAdmission() {
    await screen.findByText(RESTORED);
    await type({ Gestation: '39', Gravida: '2', Para: '1' });
    await choose('Membranes', 'Intact');
    await tap('Start partograph');
  }

  async function restartAtCaseList() {
    await app.restart();
    await tap('New case');
  }

  beforeEach(async () => {
    app = await renderApp();
    await tap('New case');
    await type({ 'Patient name': 'Rina', Age: '26' });
    app.setClock('10:20');
    await app.restart();
    await screen.findByText(RESTORED);
  });

  it('opens again with what she had typed', () => {
    expect(screen.getByDisplayValue('Rina')).toBeVisible();
  });

  it('keeps the time at which she began it', () => {
    expect(screen.getByText(/10:00/)).toBeVisible();
  });

  it('survives being ended again', async () => {
    await flush();
    await app.restart();

    expect(await screen.findByDisplayValue('Rina')).toBeVisible();
  });

  it('is not in the settings, which a backup may include', () => {
    expect([...app.services.settings.values.values()].join()).not.toContain('Rina');
  });

  it('does not come back once it is saved', async () => {
    await finishAdmission();

    await restartAtCaseList();

    expect(screen.queryByDisplayValue('Rina')).toBeNull();
  });

  it('does not come back if the app is ended the moment that it is saved', async () => {
    const db = await app.services.databases.open(DATABASE_NAME);
    let formsAtSave;
    jest.spyOn(app.services.feedback, 'buzz').mockImplementation(() => {
      formsAtSave = readUnsavedScreens(db, SARI.id);
    });

    await finishAdmission();

    expect(await formsAtSave).toEqual([]);
  });

  it('does not come back once it is discarded', async () => {
    await tap('Back', 'Discard');

    await restartAtCaseList();

    expect(screen.queryByDisplayValue('Rina')).toBeNull();
  });
});

describe('an edit of an admission that a colleague has changed meanwhile', () => {
  beforeEach(async () => {
    app = await atBedside();
    await tap('More', 'Edit admission');
    await type({ Bed: '4', Age: '31' });
    await app.restart([newerCopy(caseAdmitted('08:00'), { bed: '5', gestationWeeks: 38 })]);
    await screen.findByDisplayValue('31');
  });

  it('saves only what the colleague left alone', async () => {
    await tap('Save');

    expect((await app.stored()).case).toMatchObject({ age: 31, bed: '5', gestationWeeks: 38 });
  });

  it('names the field that was not put back', () => {
    expect(screen.getByText(/Changed meanwhile, so shown as saved: Bed\./)).toBeVisible();
  });
});

it("brings back an admission beside a coordinator's form that she may no longer open", async () => {
  app = await renderApp({ user: { ...SARI, role: 'midwife' } });
  const db = await app.services.databases.open(DATABASE_NAME);
  await storeUnsavedForm(db, SARI.id, { id: 'Facility', route: { name: 'Facility' }, edits: [] });
  await tap('New case');
  await type({ 'Patient name': 'Rina' });

  await app.restart();

  expect(await screen.findByDisplayValue('Rina')).toBeVisible();
});

it('brings back delivery notes, also in a folded section', async () => {
  app = await atBedside([born]);
  await tap('Delivery notes', 'Newborn');
  await type({ 'Birth defect': 'Labioskizis' });

  await app.restart();
  await screen.findByText(RESTORED);
  await tap('Save');

  expect((await app.stored()).deliveryNotes.birthDefect).toBe('Labioskizis');
});

describe('delivery notes whose case a colleague closed before the restart', () => {
  beforeEach(async () => {
    app = await atBedside([born]);
    await tap('Delivery notes', 'Newborn');
    await type({ 'Birth defect': 'Labioskizis' });
    await app.restart([
      newerCopy(caseAdmitted('08:00')),
      newerCopy(closing('10:00'), { recordedBy: 'dewi' }),
    ]);
    await screen.findByText(RESTORED);
  });

  it('say that they can still be saved', () => {
    expect(screen.getByText(/can still be saved/)).toBeVisible();
  });

  it('are sent as begun before the closing, also after a second restart', async () => {
    await flush();
    await app.restart();
    await screen.findByText(RESTORED);

    await tap('Save');

    const db = await app.services.databases.open(DATABASE_NAME);
    const [{ write }] = await unsyncedWrites(db, CASE_ID);
    expect(write.caseVersion).toBeLessThan((await app.stored()).case.version);
  });
});

describe('a half-filled referral', () => {
  beforeEach(async () => {
    app = await atBedside([fhr('09:55', 90)], AS_MEMBER);
    await tap('Refer');
    await type({ Destination: 'RSUD Kota' });
    app.setClock('10:05');
    await app.restart();
    await screen.findByText(RESTORED);
  });

  it('can be saved as she left it', async () => {
    await tap('Save');

    expect((await app.stored()).referral.destination).toBe('RSUD Kota');
  });

  it('keeps the time at which she decided', async () => {
    await tap('Save');

    expect((await app.stored()).referral.suggestedDecidedAt).toBe(iso('10:00'));
  });

  it('is no longer called unsaved once it is saved', async () => {
    await tap('Save');

    expect(screen.queryByText(RESTORED)).toBeNull();
  });

  it('waits under the case of a tapped reminder', async () => {
    await flush(() => app.services.reminders.tap(CASE_ID));

    await tap('Back');

    expect(screen.getByDisplayValue('RSUD Kota')).toBeVisible();
  });
});

describe('a half-filled closing', () => {
  beforeEach(async () => {
    app = await atBedside([born]);
    await tap('Close case');
    await type({ Weight: '3100' });
  });

  it("is saved beside a colleague's later Apgar score", async () => {
    await app.restart([newerCopy(born, { apgar5: 8 })]);
    await screen.findByText(RESTORED);

    await tap('Review', 'Close case');

    expect((await app.stored()).births).toMatchObject([{ weightGrams: 3100, apgar5: 8 }]);
  });

  it('comes back if the case was closed meanwhile', async () => {
    await app.restart([closing('10:00')]);

    expect(await screen.findByDisplayValue('3100')).toBeVisible();
  });
});
