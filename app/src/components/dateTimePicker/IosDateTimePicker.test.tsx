import { at, iso } from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { atBedside, choose, flush, tap } from '../../../test/renderApp';
import { IosDateTimePicker } from './IosDateTimePicker';

const wheels = () => screen.root.findByType('RNDateTimePicker');
let app;

beforeEach(async () => {
  app = await atBedside([], {
    prepare: (services) => Object.assign(services, { DateTimePicker: IosDateTimePicker }),
  });
  await tap('Add', 'Add FHR', 'Time: Now', 'Pick a time');
});

it("starts at now, in the facility's time zone", () => {
  expect(wheels().props).toMatchObject({
    date: at('10:00'),
    mode: 'time',
    timeZoneName: 'Asia/Jakarta',
  });
});

it('gives the time that the wheels were left at', async () => {
  await flush(() => fireEvent(wheels(), 'change', { nativeEvent: { timestamp: at('09:45') } }));

  await tap('Done');
  await choose('Fetal heart rate', '140');
  await tap('Save FHR 140');

  expect((await app.stored()).observations).toMatchObject([{ takenAt: iso('09:45') }]);
});
