import { series } from '@lahira/domain';
import {
  birth,
  descent,
  dilation,
  everythingAt,
  fhr,
  liquor,
  moulding,
  oxytocin,
  urine,
} from '@lahira/domain/test/labours';
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { atBedside, tap } from '../../../test/renderApp';

it('draws a full 24-hour chart with fewer than 400 native views', async () => {
  const halfHours = series(47, 16).map(
    (half) =>
      `${String(Math.floor(half / 2) % 24).padStart(2, '0')}:${half % 2 ? 30 : '00'}+${Math.floor(half / 48)}`,
  );
  const entries = halfHours.flatMap((clock) => [
    ...everythingAt(clock),
    descent(clock, 3),
    liquor(clock, 'C'),
    moulding(clock, '1'),
    urine(clock, '0', '1', 150),
    oxytocin(clock, 20, 10),
  ]);

  await atBedside(entries, { clock: '07:00+1' });
  fireEvent.scroll(screen.getByRole('img', { name: 'Partograph' }));

  const views = screen.getByTestId('chart').findAll(({ type }) => typeof type === 'string');
  expect(views.length).toBeLessThan(400);
});

it('draws the panels below the screen only once she scrolls', async () => {
  await atBedside(everythingAt('09:00'));
  expect(screen.queryByTestId('panel-urine')).toBeNull();

  fireEvent.scroll(screen.getByRole('img', { name: 'Partograph' }));

  expect(screen.getByTestId('panel-urine')).toBeVisible();
});

it('gives every control a role and a label', async () => {
  await atBedside([...everythingAt('09:00'), fhr('09:30', 90)]);

  const controls = screen.root.findAll(
    (part) =>
      typeof part.type === 'string' && part.props.onClick && !isHiddenFromAccessibility(part),
  );

  expect(controls).toHaveLength(screen.getAllByRole('button', { name: /\S/ }).length);
});

it('shows a way back from a crash, with her data intact', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(require('@chart/drawPanels'), 'drawPanels').mockImplementation(() => {
    throw new Error('A fault in the chart');
  });
  await atBedside([fhr('09:30', 144)]);

  await tap('Back to the case list');

  expect(await screen.findByText('FHR 144')).toBeVisible();
  broken.mockRestore();
  reported.mockRestore();
});

it('says of a birth that got a detail after closing that it was changed, not that it arrived', async () => {
  await atBedside([birth('09:00', { lengthCm: 50, late: true, updatedBy: 'dewi' })]);

  await tap('Table');

  expect(await screen.findByText(/Changed after closing/)).toBeVisible();
});

it.each([
  ['Baby born', [dilation('09:30', 10)], 'Second stage for 30 min'],
  ['Placenta: Delivered', [birth('09:50')], 'Third stage for 10 min'],
])('takes "%s" back with Undo', async (stamp, entries, stage) => {
  await atBedside(entries);

  await tap(stamp, 'Undo');

  expect(await screen.findByText(stage)).toBeVisible();
});
