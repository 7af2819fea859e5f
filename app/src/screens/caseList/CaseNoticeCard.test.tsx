import { DAY, toIso } from '@lahira/domain';
import {
  at,
  birth,
  bloodLoss,
  byDewi,
  caseAdmitted,
  changed,
  closing,
  fhr,
  iso,
  late,
  reopening,
} from '@lahira/domain/test/labours';
import { screen, waitFor } from '@testing-library/react-native';
import { SARI } from '../../../test/oldSqlite';
import { atBedside, flush, renderApp, tap } from '../../../test/renderApp';

const HERS = caseAdmitted('08:00', { createdBy: SARI.id });
const ANOTHERS = caseAdmitted('08:00', { createdBy: 'dewi' });
const HAEMORRHAGE = [birth('09:00'), bloodLoss('09:10', 700)].map(byDewi);

const closedBy = (recordedBy, admission) => [
  changed(admission, { status: 'closed' }),
  changed(closing('09:30'), { recordedBy }),
];

/** Case List, after one sync brought `entries` and the next brought `laterEntries`. */
async function listAfter(entries, laterEntries) {
  const app = await renderApp({ entries, laterEntries });
  await flush();
  return app;
}

it('says when a colleague closed her case', async () => {
  await listAfter([HERS], closedBy('dewi', HERS));

  expect(await screen.findByTestId('case-notice')).toHaveTextContent(/Closed by .*09:30/);
});

it('says when a colleague deleted her case', async () => {
  await listAfter(
    [HERS],
    [changed(HERS, { deleted: true, updatedBy: 'dewi', updatedAt: iso('09:30') })],
  );

  expect(await screen.findByTestId('case-notice')).toHaveTextContent(/Deleted by .*09:30/);
});

it("names a warning left open, also on a colleague's case", async () => {
  await listAfter([ANOTHERS, ...HAEMORRHAGE], closedBy('dewi', ANOTHERS));

  expect(await screen.findByText(/^Still open: /)).toBeVisible();
});

it('tells apart two closed cases with the same initials', async () => {
  const wulan = changed(HERS, { patientName: 'Wulan Astuti' });
  const id = '0195a0c0-0000-7000-8000-000000000002';
  const wiwin = changed(HERS, { id, patientName: 'Wiwin Andriani' });
  const [closedWiwin, outcome] = closedBy('dewi', wiwin);

  await listAfter(
    [wulan, wiwin],
    [...closedBy('dewi', wulan), closedWiwin, changed(outcome, { id, caseId: id })],
  );

  expect(await screen.findAllByTestId('case-notice')).toHaveLength(2);
  expect(screen.getByText('WA (Wulan)')).toBeVisible();
  expect(screen.getByText('WA (Wiwin)')).toBeVisible();
});

it('goes when she dismisses it', async () => {
  await listAfter([HERS], closedBy('dewi', HERS));
  await tap('Dismiss');

  await waitFor(() => expect(screen.queryByTestId('case-notice')).toBeNull());
});

it.each([
  ['her own closing', [HERS], closedBy(SARI.id, HERS)],
  ["a colleague's uneventful case", [ANOTHERS], closedBy('dewi', ANOTHERS)],
  ['a case that was never on her list', [], [...HAEMORRHAGE, ...closedBy('dewi', HERS)]],
  ['a normal late entry', [], [...HAEMORRHAGE, ...closedBy('dewi', HERS), late(fhr('08:30', 140))]],
  [
    'an old late entry',
    [],
    [
      ...closedBy('dewi', HERS),
      changed(late(fhr('09:00', 80)), { updatedAt: toIso(at('09:00') - 8 * DAY) }),
    ],
  ],
])('says nothing of %s', async (_, entries, laterEntries) => {
  await listAfter(entries, laterEntries);

  expect(screen.queryByTestId('case-notice')).toBeNull();
});

describe('a warning from a late entry', () => {
  beforeEach(() => listAfter(closedBy(SARI.id, HERS), [late(fhr('09:00', 80))]));

  it('shows on the list', async () => {
    expect(await screen.findByText(/^Entries came after closing/)).toBeVisible();
  });

  it('leaves the list once it is acknowledged', async () => {
    await tap('See warning', 'Acknowledge', 'Acknowledge', 'Back');

    expect(screen.queryByTestId('case-notice')).toBeNull();
  });
});

describe('a late warning in a case that is reopened only to correct it', () => {
  beforeEach(() =>
    listAfter([HERS, closing('09:30'), reopening('09:40')], [late(fhr('09:00', 80))]),
  );

  it('stays on the list', async () => {
    expect(await screen.findByText(/^Entries came after closing/)).toBeVisible();
  });

  it('does not call the case closed', async () => {
    expect(await screen.findByTestId('case-notice')).toHaveTextContent(/Reopened to correct/);
  });

  it('leaves the list once it is acknowledged', async () => {
    await tap('See warning', 'Acknowledge', 'Acknowledge', 'Back');

    expect(screen.queryByTestId('case-notice')).toBeNull();
  });
});

describe("a case that she closed before a colleague's entry came", () => {
  let app;

  beforeEach(async () => {
    app = await atBedside([birth('09:45', { mode: 'spontaneous_vaginal' })]);
    await tap('Close case', 'Review', 'Close case');
  });

  it('shows on her list with its warning', async () => {
    await app.restart([byDewi(bloodLoss('09:50', 700))]);

    expect(await screen.findByText(/^Closed before a colleague's .* haemorrhage/i)).toBeVisible();
  });

  it('does not if nothing is wrong', async () => {
    await app.restart([byDewi(bloodLoss('09:50', 20))]);
    await screen.findByText(/^No active labours/);
    await flush();

    expect(screen.queryByTestId('case-notice')).toBeNull();
  });
});
