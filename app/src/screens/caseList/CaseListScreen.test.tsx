import {
  acknowledgement,
  birth,
  CASE_ID,
  caseAdmitted,
  changed,
  closing,
  dilation,
  everythingAt,
  fhr,
  labourWith,
  reopening,
  sign,
  temp,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { choose, renderApp, tap } from '../../../test/renderApp';

function inBed(bed, ...entries) {
  const caseId = CASE_ID.replace(/.$/, bed);
  return [
    caseAdmitted('01:00', { id: caseId, bed }),
    ...entries.map((entry) => changed(entry, { caseId })),
  ];
}

const bedsInOrder = () =>
  screen.getAllByText(/^SA · Bed/).map(({ children }) => children.join().slice(-1));

it('shows initials, bed, stage, time in labour, what is due, the last findings and the warning', async () => {
  await renderApp({ entries: inBed('3', ...everythingAt('09:40'), fhr('09:50', 105)) });

  expect(await screen.findByTestId('case-card')).toHaveTextContent(
    /SA · Bed 3.*Active phase.*G\dP\d.* · Admitted 9 h ago.*5 cm · FHR 105.*FHR in 5 min.*Abnormal FHR/,
  );
});

it('puts urgent warnings first, then other warnings, then whoever is due soonest', async () => {
  const entries = [
    ...inBed('1', ...everythingAt('09:50')),
    ...inBed('2', ...everythingAt('09:35')),
    ...inBed('3', fhr('09:50', 105)),
    ...inBed('4', fhr('09:50', 90)),
  ];

  await renderApp({ entries });
  await screen.findAllByTestId('case-card');

  expect(bedsInOrder()).toEqual(['4', '3', '2', '1']);
});

it('puts a warning in labour above an urgent heart rate from before a birth', async () => {
  const entries = [
    ...inBed('1', fhr('09:30', 90), birth('09:40')),
    ...inBed('2', fhr('09:50', 105)),
  ];

  await renderApp({ entries });
  await screen.findAllByTestId('case-card');

  expect(bedsInOrder()).toEqual(['2', '1']);
});

describe('a case with a fit that was reopened only to correct it', () => {
  beforeEach(async () => {
    const entries = [
      ...inBed('0', sign('02:00', 'fit'), closing('03:00', 'referred_out'), reopening('09:55')),
      ...inBed('2', ...everythingAt('09:50')),
    ];
    await renderApp({ entries });
    await screen.findByText('Reopened to correct');
  });

  it('stays below a woman in labour', () => {
    expect(bedsInOrder()).toEqual(['2', '0']);
  });

  it('shows no warning on its card', () => {
    expect(screen.queryByText('Fit')).toBeNull();
  });

  it("adds nothing to the ward's warnings", () => {
    expect(screen.getByTestId('ward-summary')).toHaveTextContent(/0 warnings/);
  });
});

describe('when a warning opens while she is looking at the list', () => {
  beforeEach(async () => {
    const app = await renderApp({ entries: [...inBed('1'), ...inBed('2', dilation('02:01', 2))] });
    await screen.findAllByTestId('case-card');
    app.setClock('10:01');
    await screen.findByText('Prolonged latent phase');
  });

  it('moves no card', () => {
    expect(bedsInOrder()).toEqual(['1', '2']);
  });

  it('sorts again when she asks', async () => {
    await tap('Sort again');

    expect(bedsInOrder()).toEqual(['2', '1']);
  });
});

describe('after a round whose last reading warns', () => {
  beforeEach(async () => {
    await renderApp({ entries: [...inBed('1'), ...inBed('2', ...everythingAt('09:40'))] });
    await tap('Round for SA · Bed 2', 'Skip', 'Skip');
    await choose('Pulse', '130');
    await tap('Save Pulse 130');
  });

  it('has her first on the list', async () => {
    await screen.findByText('Fast pulse');

    expect(bedsInOrder()).toEqual(['2', '1']);
  });

  it("does not offer to undo it on another woman's chart", async () => {
    await tap(/^SA · Bed 1/);

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

it('has caught up with what she saved on a chart when she comes back', async () => {
  await renderApp({ entries: [...inBed('1'), ...inBed('2', ...everythingAt('09:40'))] });
  await tap(/^SA · Bed 2/, 'Round', 'Skip', 'Skip');
  await choose('Pulse', '130');
  await tap('Save Pulse 130', 'Back');

  const [first] = await screen.findAllByTestId('case-card');

  expect(first).toHaveTextContent(/Bed 2.*Fast pulse/);
});

it('says when there is no connection', async () => {
  await renderApp();

  expect(screen.getByText('Offline. Entries are kept on this phone.')).toBeVisible();
});

it('shows a toast when a sync fails despite a connection', async () => {
  await renderApp({ prepare: ({ connectivity }) => connectivity.set(true) });

  expect(await screen.findByText(/^Sync failed/)).toBeVisible();
});

it('puts a cord prolapse ticked at admission first, and names it', async () => {
  const prolapse = inBed('2').map((entry) => changed(entry, { riskFactors: ['cord_prolapse'] }));

  await renderApp({ entries: [...inBed('1', fhr('09:50', 105)), ...prolapse] });

  const [first] = await screen.findAllByTestId('case-card');
  expect(first).toHaveTextContent(/Bed 2.*No observations yet.*Cord prolapse/);
});

it('keeps an acknowledged urgent warning on the card when a mild one opens', async () => {
  const slow = fhr('09:00', 90);
  const seen = acknowledgement('09:05', 'fhr_abnormal', labourWith(slow));

  await renderApp({ entries: inBed('1', slow, seen, temp('09:30', 38)) });

  expect(await screen.findByTestId('case-card')).toHaveTextContent(/Abnormal FHR/);
});

it('does not put an unexamined woman in the latent phase', async () => {
  await renderApp({ entries: inBed('1') });

  expect(await screen.findByTestId('case-card')).not.toHaveTextContent(/Latent/);
});

it('draws her dilation once she is examined', async () => {
  await renderApp({ entries: inBed('1', dilation('09:00', 5)) });

  expect(await screen.findByTestId('dilation-sketch')).toBeVisible();
});

it('counts the checks on the card after the birth', async () => {
  await renderApp({ entries: [caseAdmitted('08:00'), birth('09:50')] });

  expect(await screen.findByTestId('case-card')).toHaveTextContent(/0\/6/);
});

it('says who is signed in', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Hello, Sari' })).toBeVisible();
});

it('sums up the ward', async () => {
  await renderApp({
    entries: [...inBed('1'), ...inBed('2', ...everythingAt('09:50'), fhr('09:58', 105))],
  });

  expect(await screen.findByTestId('ward-summary')).toHaveTextContent(
    /2 women.*1 warning.*1 overdue/,
  );
});
