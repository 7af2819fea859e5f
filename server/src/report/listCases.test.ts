import { series } from '@lahira/domain';
import { apiForTests } from '../../test/apiForTests';
import { facilityWith, timeAt } from '../../test/reportedMonth';
import { admit } from '../../test/writes';

const api = apiForTests();

it("lists each of a count's cases once across its pages", async () => {
  const { cases } = await facilityWith(
    api,
    series(59).map(() => admit({ admittedAt: timeAt('09:00') })),
  );

  const first = await cases('tag=cases');
  const second = await cases(`tag=cases&offset=${first.nextOffset}`);

  expect(new Set([...first.cases, ...second.cases].map(({ id }) => id)).size).toBe(60);
});
