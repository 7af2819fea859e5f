import { iso } from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { saveHeartRate, timesOf } from '../../../test/readings';
import { atBedside, flush, tap } from '../../../test/renderApp';
import { prepare, setClockThreeHoursOn, TIME_QUESTION } from '../../../test/settableClock';

let app;

async function recordHeartRate() {
  await tap('Add', 'Add FHR');
  await saveHeartRate();
}

beforeEach(async () => {
  app = await atBedside([], { prepare });
});

describe('when the clock is set at 10:00 with no signal', () => {
  beforeEach(setClockThreeHoursOn);

  it('dates later entries by the time that she gives', async () => {
    await tap('Another time');
    await app.pick('11:00');
    app.setClock('10:20');

    await recordHeartRate();

    expect(await timesOf(app)).toEqual([iso('11:20')]);
  });

  it("goes by Lahira's estimate if she closes the question", async () => {
    await tap('Close');

    await recordHeartRate();

    expect(await timesOf(app)).toEqual([iso('10:00')]);
  });

  it('lets her answer again from the banner', async () => {
    await tap(/Lahira's estimate/, /clock is 3 .* fast/);

    expect(screen.getByText(TIME_QUESTION)).toBeVisible();
  });
});

describe('when a reading turns out to have been stamped three hours early', () => {
  beforeEach(async () => {
    await recordHeartRate();
    await setClockThreeHoursOn();
    await tap(/13:00/);
  });

  it('moves it in one tap', async () => {
    await tap('Move all');

    expect(await timesOf(app)).toEqual([iso('13:00')]);
  });

  it('keeps the old time if she unticks it', async () => {
    const row = await screen.findByRole('checkbox', { name: /From 10:00 to 13:00/ });
    await flush(() => fireEvent.press(row));

    await tap('Keep the old times');

    expect(await timesOf(app)).toEqual([iso('10:00')]);
  });
});
