import { apiForTests } from '../../test/apiForTests';
import { caseId, facilityWith, reportAfter, timeAt } from '../../test/reportedMonth';
import { admit } from '../../test/writes';

const api = apiForTests();
const admitted = (fields) => admit({ admittedAt: timeAt('09:00'), ...fields });

describe('by village', () => {
  const writes = ['Desa Suka Maju', 'sukamaju', 'Kelapa Dua'].map((village) =>
    admitted({ village }),
  );

  it('counts one village together, however it was typed', async () => {
    const { villages } = await reportAfter(api, writes);

    expect(villages.map(({ key, counts }) => [key, counts.cases])).toEqual([
      ['kelapadua', 1],
      ['sukamaju', 2],
      ['', 1],
    ]);
  });

  it('opens the cases of no recorded village', async () => {
    const { cases } = await facilityWith(api, writes);

    expect((await cases('tag=cases&village=')).cases).toMatchObject([{ id: caseId }]);
  });
});

describe('two villages of one name', () => {
  const inDistrict = (district) => admitted({ village: 'Sukamaju', district });

  it('are counted apart by their districts', async () => {
    const { villages } = await reportAfter(api, ['Cibeber', 'Cibeber', 'Pacet'].map(inDistrict));

    expect(villages).toMatchObject([
      { name: 'Sukamaju (Cibeber)', counts: { cases: 2 } },
      { name: 'Sukamaju (Pacet)', counts: { cases: 1 } },
      { key: '' },
    ]);
  });

  it('are one village while only one district is named, however it was typed', async () => {
    const { villages } = await reportAfter(
      api,
      ['Kec. Cibeber', 'cibeber', undefined].map(inDistrict),
    );

    expect(villages[0]).toMatchObject({ name: 'Sukamaju', counts: { cases: 3 } });
  });

  it('each open their own cases', async () => {
    const inPacet = inDistrict('Pacet');
    const { report, cases } = await facilityWith(api, [inDistrict('Cibeber'), inPacet]);
    const { key } = (await report()).villages[1];

    expect((await cases(`tag=cases&village=${key}`)).cases).toMatchObject([{ id: inPacet.id }]);
  });
});
