import { assessLabour, recordsOf } from '@lahira/domain';
import { at } from '@lahira/domain/test/labours';
import { signIn } from '@lahira/server/test/callers';
import { readRecordedDoses } from '@db/recordedDoses';
import { hasUnknownRecords } from '@db/records';
import { resolveConflict } from '@db/resolveConflict';
import { createPreferenceStore } from '@store/createPreferenceStore';
import {
  byKey,
  CLOSED_OFFLINE,
  CLOSED_WITH_BIRTH,
  OPEN_CASE,
  startUpgradedApi,
  startUpgradedPhone,
  TWINS,
  unchangedParts,
} from './version1';

let api;
let dewi;

async function start() {
  api = await startUpgradedApi();
  dewi = await startUpgradedPhone(api);
}

function stop() {
  dewi.discard();
  return api.stop();
}

async function warningsOn(caseId) {
  return assessLabour(await dewi.labour(caseId), at('10:30')).warnings;
}

const warningOn = async (caseId, code) =>
  (await warningsOn(caseId)).find(({ ruleCode }) => ruleCode === code);

describe.each([
  ['with no signal', () => {}],
  ['after its first sync', () => dewi.sync()],
])('an upgraded phone %s', (_, connect) => {
  beforeAll(() => start().then(connect));
  afterAll(stop);

  it('can offer the doses that were typed before', async () => {
    const doses = await readRecordedDoses(dewi.session().db);

    expect(doses.map(({ dose }) => dose).sort()).toEqual(['0,2 mg IM', '10 U IM']);
  });

  it('is still signed in', () => {
    expect(dewi.session().user.name).toBe('Dewi');
  });

  it('finds nothing unknown in its records', async () => {
    expect(await hasUnknownRecords(dewi.session().db)).toBe(false);
  });

  it("holds the closed twins' warnings in their case", async () => {
    expect((await dewi.labour(TWINS)).case.closedWarnings).toHaveLength(4);
  });

  it('keeps her preferences', async () => {
    const preferences = createPreferenceStore(dewi.services.settings);

    await preferences.getState().load();

    expect(preferences.getState()).toMatchObject({ language: 'en', theme: 'dark', paper: 'F4' });
  });

  it("holds every field of the twins' records", async () => {
    const before = dewi.version1Records.filter(
      ({ record }) => record.id === TWINS || record.caseId === TWINS,
    );

    expect(byKey(recordsOf(await dewi.labour(TWINS)))).toMatchObject(byKey(unchangedParts(before)));
  });

  it('gives the twins the warnings that they had, and no other', async () => {
    expect(await warningsOn(TWINS)).toMatchObject([
      { ruleCode: 'apgar_low', state: 'open', worst: { score: 6, fetus: 2 } },
      { ruleCode: 'haemorrhage', state: 'acknowledged', worst: { ml: 350 } },
      { ruleCode: 'uterus_soft', state: 'resolved', resolvedAt: at('04:50') },
      { ruleCode: 'fhr_abnormal', state: 'resolved', worst: { bpm: 96 }, latest: { bpm: 108 } },
    ]);
  });

  it.each(['bp_high', 'urine_protein', 'alert_line', 'temp_high'])(
    'keeps %s acknowledged in the open case',
    async (code) => {
      expect((await warningOn(OPEN_CASE, code)).state).toBe('acknowledged');
    },
  );

  it('keeps the acknowledgement of a warning that the clock opened', async () => {
    expect((await warningOn(OPEN_CASE, 'rupture_prolonged')).state).toBe('acknowledged');
  });

  it("keeps the last acknowledgement's note", async () => {
    expect((await warningOn(OPEN_CASE, 'bp_high')).acknowledgement.note).toBe('Lapor dokter');
  });

  it.each([CLOSED_WITH_BIRTH, CLOSED_OFFLINE])(
    'calls no placenta retained where the birth was recorded at closing (%s)',
    async (caseId) => {
      expect(await warningsOn(caseId)).toEqual([]);
    },
  );

  it('shows both copies of the reading in conflict', async () => {
    expect((await dewi.labour(OPEN_CASE)).conflicts).toMatchObject([
      { mine: { valueNum: 130 }, theirs: { valueNum: 150 } },
    ]);
  });
});

describe('the first sync of an upgraded phone', () => {
  beforeEach(start);
  afterEach(stop);

  const onServer = async () => (await signIn(api, 'sari@clinic.test')).pullAll();

  it('sends the reading that was waiting', async () => {
    await dewi.sync();

    expect((await onServer()).observations).toContainEqual(
      expect.objectContaining({ type: 'temp', valueNum: 38.2, recordedBy: dewi.session().user.id }),
    );
  });

  it('sends the closing that was waiting', async () => {
    await dewi.sync();

    expect((await onServer()).cases).toContainEqual(
      expect.objectContaining({ id: CLOSED_OFFLINE, status: 'closed' }),
    );
  });

  it('sends her choice in the old conflict', async () => {
    const [conflict] = (await dewi.labour(OPEN_CASE)).conflicts;
    await resolveConflict(dewi.session().db, conflict, 'mine', at('10:30'));

    await dewi.sync();

    expect((await onServer()).observations).toContainEqual(
      expect.objectContaining({ id: conflict.mine.id, valueNum: 130 }),
    );
  });
});

describe('the records that version 1 may have dropped', () => {
  beforeEach(start);
  afterEach(stop);

  const dropNotes = () =>
    dewi.session().db.batch([["DELETE FROM records WHERE entity = 'note'", []]]);

  it('come with the first sync', async () => {
    await dropNotes();

    await dewi.sync();

    expect((await dewi.labour(TWINS)).notes).toHaveLength(1);
  });

  it('are pulled only once', async () => {
    await dewi.sync();
    await dewi.restart();
    await dropNotes();

    await dewi.sync();

    expect((await dewi.labour(TWINS)).notes).toEqual([]);
  });
});
