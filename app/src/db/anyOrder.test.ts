import { assessLabour, MINUTE, toIso } from '@lahira/domain';
import { at, CASE_ID, caseAdmitted, labourWith } from '@lahira/domain/test/labours';
import fc from 'fast-check';
import { emptyDatabase, pullInto, SARI } from '../../test/oldSqlite';
import { readLabour } from './readLabour';
import { saveDrafts } from './saveDrafts';

const NOW = at('20:00');
const between = (min, max) => fc.integer({ min, max });

/** Few distinct times, so that readings often share a minute. */
const time = between(0, 12).map((step) => toIso(at('08:00') + step * 45 * MINUTE));

const observation = (type, values) => ({
  entity: 'observation',
  fields: fc.record({ type: fc.constant(type), takenAt: time, ...values }),
});

const KINDS = [
  observation('fhr', { valueNum: between(90, 190) }),
  observation('dilation', { valueNum: between(2, 10) }),
  observation('contraction', { valueNum: between(1, 6), valueNum2: between(10, 80) }),
  observation('bp', { valueNum: between(120, 170), valueNum2: between(60, 115) }),
  observation('liquor', { code: fc.constantFrom('I', 'C', 'M') }),
  {
    entity: 'medication',
    fields: fc.record({
      kind: fc.constant('oxytocin'),
      name: fc.constant('Oxytocin'),
      givenAt: time,
      dropsPerMin: between(0, 2),
    }),
  },
];

/** A record's life: as first entered, then each correction, and perhaps a deletion. */
const life = fc.oneof(
  ...KINDS.map(({ entity, fields }) =>
    fc
      .tuple(fc.array(fields, { minLength: 1, maxLength: 3 }), fc.boolean())
      .map(([versions, deleted]) => ({ entity, steps: [...versions, { deleted }] })),
  ),
);

/** Takes the records' steps in the order that `picks` interleaves them. Gives their ids as first entered. */
async function liveThrough(db, lives, picks) {
  const unfinished = lives.map(({ entity, steps }, index) => ({
    entity,
    id: String(index),
    steps: [...steps],
    before: undefined,
  }));
  const entered = new Set();
  while (unfinished.length > 0) {
    const index = picks.next().value % unfinished.length;
    const { steps, ...record } = unfinished[index];
    entered.add(record.id);
    const drafts = [{ ...record, fields: steps.shift() }];
    [unfinished[index].before] = await saveDrafts(db, {
      caseId: CASE_ID,
      drafts,
      author: SARI,
      now: NOW,
    });
    unfinished.splice(index, steps.length === 0 ? 1 : 0);
  }
  return [...entered];
}

/** Without the drip's records themselves, since saving adds fields to them. */
function judge(labour) {
  const assessment = assessLabour(labour, NOW);
  const dripChanges = assessment.dripChanges.map((entry) => ({ ...entry, medication: undefined }));
  return { ...assessment, dripChanges };
}

it('judges any order of editing and deleting as it judges the final records, in the order entered', async () => {
  const db = await emptyDatabase();
  await pullInto(db, [caseAdmitted('08:00')]);

  const property = fc.asyncProperty(
    fc.array(life, { minLength: 5, maxLength: 25 }),
    fc.infiniteStream(fc.nat()),
    async (lives, picks) => {
      await db.batch([['DELETE FROM outbox', []]]);
      const entered = await liveThrough(db, lives, picks);

      const finalRecords = lives
        .map(({ entity, steps }, index) => ({
          entity,
          record: Object.assign(
            {
              id: String(index),
              recordedBy: SARI.id,
              entryNumber: entered.indexOf(String(index)) + 1,
            },
            ...steps,
          ),
        }))
        .filter(({ record }) => !record.deleted);
      expect(judge(await readLabour(db, CASE_ID))).toEqual(judge(labourWith(...finalRecords)));
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
