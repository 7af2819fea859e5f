import { atBedside, choose, tap } from '../../../test/renderApp';

let selects = [];

const selectsWith = (text) => selects.filter((sql) => sql.includes(text));

function noteSelects({ databases }) {
  const { open } = databases;
  databases.open = async (name) => {
    const db = await open(name);
    function select(sql, params) {
      selects.push(sql);
      return db.select(sql, params);
    }
    return { ...db, select };
  };
}

beforeEach(async () => {
  await atBedside([], { prepare: noteSelects });
  await tap('Add', 'Add FHR');
  await choose('Fetal heart rate', '140');
  selects = [];

  await tap('Save FHR 140');
});

it('reads the labour once before a save, and once after it for both the screens and the reminders', () => {
  expect(selectsWith('FROM records WHERE caseId')).toHaveLength(2);
});

it('does not look again for unknown records, which only a sync brings', () => {
  expect(selectsWith('WHERE hasUnknownData')).toEqual([]);
});
