import { bp, dilation } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, tap, type } from '../../../test/renderApp';

it('lists the rule, its first, worst and latest value, and their times', async () => {
  await atBedside([bp('08:00', 142, 90), bp('09:00', 170, 112), bp('09:30', 150, 95)]);

  await tap(/^High blood pressure/);

  expect(screen.getByTestId('warning-bp_high')).toHaveTextContent(
    /Urgent.*First: BP 142\/90 · 08:00.*Worst: BP 170\/112 · 09:00.*Latest: BP 150\/95 · 09:30/,
  );
});

it('shows who acknowledged a warning, and her note', async () => {
  await atBedside([bp('09:30', 150, 95)]);
  await tap(/^High blood pressure/, 'Acknowledge');

  await type({ 'What you did': 'Called the doctor' });
  await tap('Acknowledge');

  expect(await screen.findByText('Acknowledged by Sari at 10:00: Called the doctor')).toBeVisible();
});

it('keeps an acknowledged warning on the chart', async () => {
  await atBedside([bp('09:30', 150, 95)]);

  await tap(/^High blood pressure/, 'Acknowledge', 'Acknowledge', 'Back');

  expect(screen.getByText('BP 150/95 · 09:30 · Acknowledged')).toBeVisible();
});

it.each([
  ['11:44', 'Alert line crossed'],
  ['11:45', 'Nearing the action line'],
  ['12:00', 'Action line reached'],
  ['12:01', 'Action line crossed'],
])('calls no progress from 08:00 to %s "%s"', async (clock, title) => {
  await atBedside([dilation('08:00', 4), dilation(clock, 4)], { clock });

  expect(screen.getByText(title)).toBeVisible();
});
