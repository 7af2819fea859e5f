import { iso } from '@lahira/domain/test/labours';
import { atBedside, choose, tap } from '../../../../test/renderApp';
import { prepare, setClockThreeHoursOn } from '../../../../test/settableClock';

async function moveEntriesOnThreeHours() {
  await setClockThreeHoursOn();
  await tap(/^The phone's clock/, 'Move all');
}

describe('an admission at 08:00, on a phone whose clock is three hours slow', () => {
  it('is not moved by an entry that the clock dates before it', async () => {
    const app = await atBedside([], { prepare, clock: '07:00:20' });
    await tap('Add', 'Add FHR');
    await choose('Fetal heart rate', '140');
    await tap(/^Save/);

    await moveEntriesOnThreeHours();

    expect(await app.stored()).toMatchObject({
      case: { admittedAt: iso('08:00') },
      observations: [{ takenAt: iso('10:00:20') }],
    });
  });

  it('does not end up later after she has moved it back', async () => {
    const app = await atBedside([], { prepare, clock: '08:05:20' });
    await tap('Add', 'Add FHR', 'Time: Now');
    await choose('Time', '10 min ago');
    await choose('Fetal heart rate', '140');
    await tap(/^Save/, 'Move admission');

    await moveEntriesOnThreeHours();

    expect((await app.stored()).case.admittedAt).toBe(iso('07:55'));
  });
});
