import {
  CASE_ID,
  caseAdmitted,
  changed,
  closing,
  iso,
  reopening,
} from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { queueWrite, storeResults } from '@db/outbox';
import { unsyncedWrites } from '@db/readOutbox';
import { ENGLISH } from '../../../test/documentDataOf';
import { SARI } from '../../../test/oldSqlite';
import { DATABASE_NAME, flush, renderApp, tap } from '../../../test/renderApp';

const { words } = ENGLISH;

async function haveHerClosingRefused({ databases }) {
  const db = await databases.open(DATABASE_NAME);
  const fields = { caseId: CASE_ID, mode: 'spontaneous_vaginal', motherCondition: 'well' };
  const write = {
    entity: 'outcome',
    id: CASE_ID,
    baseVersion: 0,
    caseVersion: 1,
    editedAt: iso('09:05'),
    fields,
  };
  await db.batch([queueWrite(write, changed(closing('09:05'), fields).record, SARI.id)]);
  const { writeId } = (await unsyncedWrites(db, CASE_ID))[0].write;
  await storeResults(db, [{ writeId, status: 'denied', reason: 'case_closed' }]);
}

it("shows the colleague's outcome that sending her closing again would replace", async () => {
  await renderApp({
    entries: [
      caseAdmitted('08:00'),
      changed(closing('09:00'), { motherCondition: 'unwell' }),
      reopening('09:30'),
    ],
    prepare: haveHerClosingRefused,
  });

  await flush(() => fireEvent.press(screen.getByText(words.settings.title)));
  await tap(new RegExp(`^${words.sync.title}`));

  expect(screen.getByText(new RegExp(words.codes.unwell))).toBeOnTheScreen();
});
