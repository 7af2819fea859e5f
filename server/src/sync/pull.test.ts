import { apiForTests } from '../../test/apiForTests';
import { newCoordinator } from '../../test/callers';
import { admit, close, observe } from '../../test/writes';

const api = apiForTests();
const newCase = admit();
let sari;

beforeEach(async () => {
  sari = await newCoordinator(api);
  await sari.push(newCase);
});

async function pullPages(since?) {
  const page = await sari.pull(since);
  return page.hasMore ? [page, ...(await pullPages(page.cursor))] : [page];
}

const pullSmall = async (since, maxBytes) =>
  (await sari.call(`GET /sync?since=${since}&maxBytes=${maxBytes}`)).body;

const idsOf = (records) => records.map(({ id }) => id).sort();
const listed = (pages, list) => pages.flatMap((page) => page[list] ?? []);

it('gives only what changed since the cursor', async () => {
  const { cursor } = await sari.pull();
  await sari.push(observe(newCase.id));

  expect(Object.keys(await sari.pull(cursor))).toEqual([
    'cursor',
    'hasMore',
    'serverTime',
    'observations',
  ]);
});

it('gives a back-dated reading that follows a pull', async () => {
  const { cursor } = await sari.pull();
  const longAgo = '2020-01-01T00:00:00.000Z';
  await sari.push(observe(newCase.id, { takenAt: longAgo }, { editedAt: longAgo }));

  expect((await sari.pull(cursor)).observations).toMatchObject([{ takenAt: longAgo }]);
});

it('skips no row when pulls fall between pushes that would commit out of order', async () => {
  const batches = Array.from({ length: 40 }, (_, index) =>
    Array.from({ length: index % 4 === 0 ? 60 : 1 }, () => observe(newCase.id)),
  );
  const pages = await pullPages();
  let isPushing = true;

  const pushes = Promise.all(batches.map((batch) => sari.push(...batch))).finally(() => {
    isPushing = false;
  });
  while (isPushing) {
    pages.push(await sari.pull(pages.at(-1).cursor));
  }
  await pushes;
  pages.push(...(await pullPages(pages.at(-1).cursor)));

  expect(idsOf(listed(pages, 'observations'))).toEqual(idsOf(batches.flat()));
});

describe('a first pull', () => {
  const closed = Array.from({ length: 45 }, () => admit());
  const newest = observe(newCase.id);

  beforeEach(() =>
    sari.push(...closed.flatMap((old) => [old, observe(old.id), close(old.id)]), newest),
  );

  it('starts with every active case, whole', async () => {
    expect(idsOf((await sari.pull()).observations)).toContain(newest.id);
  });

  it('goes on to give every case once', async () => {
    expect(idsOf(listed(await pullPages(), 'cases'))).toEqual(idsOf([newCase, ...closed]));
  });

  it('gives the whole of a case that is closed on the way', async () => {
    const first = await pullSmall('', 1);
    await sari.push(close(newCase.id));

    const pages = [first, ...(await pullPages(first.cursor))];

    expect(new Set(idsOf(listed(pages, 'observations'))).size).toBe(closed.length + 1);
  });

  it('is finished from a cursor that version 1 gave out half-way', async () => {
    const { cursor } = (await pullPages()).at(-1);

    const pages = await pullPages(`${cursor}.40`);

    expect(idsOf(listed(pages, 'cases'))).toEqual(idsOf([newCase, ...closed]));
  });

  it('brings a new reading before the history is through', async () => {
    const { cursor } = await sari.pull();
    const live = observe(newCase.id);
    await sari.push(live);

    expect(await pullSmall(cursor, 2000)).toMatchObject({
      hasMore: true,
      observations: expect.arrayContaining([expect.objectContaining({ id: live.id })]),
    });
  });
});
