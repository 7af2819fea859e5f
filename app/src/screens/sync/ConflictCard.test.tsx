import { at, birth, CASE_ID, caseAdmitted, iso } from '@lahira/domain/test/labours';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { storeResults } from '@db/outbox';
import { unsyncedWrites } from '@db/readOutbox';
import { saveDrafts } from '@db/saveDrafts';
import { ENGLISH } from '../../../test/documentDataOf';
import { SARI } from '../../../test/oldSqlite';
import { DATABASE_NAME, flush, renderApp, tap } from '../../../test/renderApp';

const { words } = ENGLISH;
const colleagues = birth('09:00', { weightGrams: 3100, lengthCm: 49 });

async function recordAnotherTimeAndWeight({ databases }) {
  const db = await databases.open(DATABASE_NAME);
  const fields = { birthAt: iso('09:03'), weightGrams: 3200 };
  const drafts = [{ entity: 'birth', id: colleagues.record.id, fields }];
  await saveDrafts(db, { caseId: CASE_ID, author: SARI, now: at('09:03'), drafts });
  const { writeId } = (await unsyncedWrites(db, CASE_ID))[0].write;
  await storeResults(db, [{ writeId, status: 'conflict', heldFields: Object.keys(fields) }]);
}

const keep = (field, name) =>
  flush(() =>
    fireEvent.press(within(screen.getByTestId(`field-${field}`)).getByRole('button', { name })),
  );

async function atSyncStatus() {
  const app = await renderApp({
    entries: [caseAdmitted('08:00'), colleagues],
    prepare: recordAnotherTimeAndWeight,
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
