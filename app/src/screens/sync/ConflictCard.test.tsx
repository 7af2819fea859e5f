import { SIGNS_OF_LIFE } from '@lahira/domain';
import { at, birth, CASE_ID, caseAdmitted, changed, iso } from '@lahira/domain/test/labours';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { storeResults } from '@db/outbox';
import { unsyncedWrites } from '@db/readOutbox';
import { saveDrafts } from '@db/saveDrafts';
import { ENGLISH } from '../../../test/documentDataOf';
import { SARI } from '../../../test/oldSqlite';
import { DATABASE_NAME, flush, renderApp, tap } from '../../../test/renderApp';

const { words } = ENGLISH;
const colleagues = birth('09:00', { weightGrams: 3100, lengthCm: 49 });
const ANOTHER_TIME_AND_WEIGHT = { birthAt: iso('09:03'), weightGrams: 3200 };

async function recordDisputed(fields, heldFields, { databases }) {
  const db = await databases.open(DATABASE_NAME);
  const drafts = [{ entity: 'birth', id: colleagues.record.id, fields }];
  await saveDrafts(db, { caseId: CASE_ID, author: SARI, now: at('09:03'), drafts });
  const { writeId } = (await unsyncedWrites(db, CASE_ID))[0].write;
  await storeResults(db, [{ writeId, status: 'conflict', heldFields }]);
}

const keep = (field, name) =>
  flush(() =>
    fireEvent.press(within(screen.getByTestId(`field-${field}`)).getByRole('button', { name })),
  );

async function atSyncStatus(
  theirs = colleagues,
  mine = ANOTHER_TIME_AND_WEIGHT,
  heldFields = Object.keys(mine),
) {
  const app = await renderApp({
    entries: [caseAdmitted('08:00'), theirs],
    prepare: (services) => recordDisputed(mine, heldFields, services),
  });
  await flush(() => fireEvent.press(screen.getByText(words.settings.title)));
  await tap(new RegExp(`^${words.sync.title}`));
  return app;
}

it("credits the merged record's value to nobody, since its last writer may not have given it", async () => {
  await atSyncStatus();

  expect(screen.getAllByTestId('copy-theirs')[0]).toHaveTextContent(/In the record now/);
});

it("lets her keep a colleague's time of birth and her own weight", async () => {
  const app = await atSyncStatus();

  await keep('birthAt', words.sync.keepTheirs);
  await keep('weightGrams', words.sync.keepMine);

  expect((await app.stored()).births).toMatchObject([
    { birthAt: iso('09:00'), weightGrams: 3200, lengthCm: 49 },
  ]);
});

describe('a live birth against a stillbirth', () => {
  const heldFields = ['liveBirth', ...SIGNS_OF_LIFE];

  it("shows her newborn care that a colleague's stillbirth would take away", async () => {
    const mine = { birthAt: iso('09:00'), eyeOintmentAt: iso('09:02') };

    await atSyncStatus(changed(colleagues, { liveBirth: false }), mine, heldFields);

    expect(screen.getByTestId('copy-mine')).toHaveTextContent(/Live birth.*Eye ointment: .*09:02/);
  });

  it("shows a colleague's Apgar score that her own stillbirth would take away", async () => {
    const mine = { birthAt: iso('09:00'), liveBirth: false };

    await atSyncStatus(changed(colleagues, { apgar1: 2 }), mine, heldFields);

    expect(screen.getByTestId('copy-theirs')).toHaveTextContent(/Live birth.*Apgar at 1 min: 2/);
  });
});
