import {
  babyCheck,
  birth,
  caseAdmitted,
  changed,
  drug,
  everythingAt,
  fhr,
  handover,
  iso,
  oxytocin,
  referral,
} from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { SARI } from '../../../test/oldSqlite';
import { DEWI, onWard } from '../../../test/onWard';
import { choose, flush, tap, type } from '../../../test/renderApp';

const HERS = caseAdmitted('08:00');
const DEWIS = caseAdmitted('08:00', { createdBy: DEWI.id });
const OFFER = handover('09:50', DEWI.id, 'offered', { offeredTo: SARI.id, note: 'Wants to walk' });

const stepsOf = async (app) => (await app.stored()).handovers.map(({ step }) => step);

async function sharedText(...entries) {
  const app = await onWard([HERS, ...entries]);
  await tap('Hand over');
  await type({ 'Note for Siti Aminah': 'Wants to walk' });
  await tap('Share as text');
  return app.services.shared[0];
}

it('shows a midwife who works alone nothing of handover or duty', async () => {
  await onWard([HERS], { colleague: { ...DEWI, removed: true } });
  await screen.findByTestId('case-card');
  expect(screen.queryByText(/Hand over|duty|Mine|With /)).toBeNull();
});

describe('a handover made with no signal', () => {
  let app;

  beforeEach(async () => {
    app = await onWard([HERS]);
    await tap('Hand over');
    await type({ 'Note for Siti Aminah': 'Wants to walk' });
    await tap('Hand over 1 woman');
  });

  it('does not let her go off duty', async () => {
    await screen.findByText(/^Your handover is not sent yet/);
    expect(screen.queryByText('Go off duty')).toBeNull();
  });

  it('can be shared afterwards with its note', async () => {
    await tap(/^Your handover is not sent yet/, 'Share as text');
    expect(app.services.shared[0]).toContain('Note: Wants to walk');
  });

  it('is in the audit with the colleague and the note', async () => {
    await tap(/^SA/, 'More', 'Audit');
    expect(await screen.findByText('Handover offered to Dewi · Wants to walk')).toBeVisible();
  });

  it('can be withdrawn', async () => {
    await tap('Hand over', 'Withdraw');
    expect(await stepsOf(app)).toEqual(['offered', 'withdrawn']);
  });
});

it('marks in the audit only the step that came too late', async () => {
  const accepted = handover('09:52', SARI.id, 'accepted');
  await onWard([DEWIS, OFFER, accepted, handover('09:55', DEWI.id, 'withdrawn')]);

  await tap(/^SA/, 'More', 'Audit');

  await screen.findByText('Handover accepted');
  expect(screen.getByText(/too late/)).toHaveTextContent(
    'Handover withdrawn · Came too late, and changed nothing',
  );
});

it('does not hand over a woman whom she unticks', async () => {
  await onWard([HERS]);
  await tap('Hand over');
  const tick = await screen.findByRole('checkbox', { name: 'Siti Aminah' });
  await flush(() => fireEvent.press(tick));
  expect(screen.getByRole('button', { name: 'Hand over 0 women' })).toBeDisabled();
});

it('shares a summary written from the record', async () => {
  const text = await sharedText(
    ...everythingAt('09:45'),
    fhr('09:50', 100),
    oxytocin('09:00', 8),
    drug('09:10', 'MgSO4', '4 g'),
  );
  expect(text.split('\n')).toEqual([
    expect.stringMatching(/^Handover · Sari → Dewi · Puskesmas Melati/),
    '',
    expect.stringMatching(/^Siti Aminah/),
    expect.stringMatching(/^Progress: Active phase/),
    expect.stringMatching(/^Warnings: .*FHR 100/),
    expect.stringMatching(/^Latest: 09:50: FHR 100 \(!\); 09:45: .*5 cm/),
    expect.stringMatching(/^Drugs running: 09:00: Oxytocin.* 8 drops[^;]*$/),
    'Last magnesium: 09:10: MgSO4 4 g',
    expect.stringMatching(/^Due: .*13:45: .*Dilation/),
    'Note: Wants to walk',
  ]);
});

it('does not call a stopped drip running', async () => {
  expect(await sharedText(oxytocin('09:00', 8), oxytocin('09:30', 0))).not.toContain(
    'Drugs running',
  );
});

it("names the drip of a haemorrhage as running, in place of the labour's", async () => {
  const text = await sharedText(
    oxytocin('09:00', 8),
    birth('09:20'),
    drug('09:40', 'Oksitosin', '20 U/500 mL drip, guyur'),
  );

  expect(text).toContain('Drugs running: 09:40: Oxytocin 20 U/500 mL drip, guyur');
});

it("keeps the note on the woman's first screen after she accepts", async () => {
  await onWard([DEWIS, OFFER]);
  await tap(/^Handover from Dewi/, 'Accept 1 woman', /^SA/);
  expect(await screen.findByText('Wants to walk')).toBeVisible();
});

it('claims no handover above the note of an offer that was withdrawn', async () => {
  await onWard([DEWIS, OFFER, handover('09:55', DEWI.id, 'withdrawn')]);
  await tap(/^SA/);
  expect(await screen.findByText('Note from Dewi, 09:50')).toBeVisible();
});

it('tells her that a colleague declined', async () => {
  await onWard([
    HERS,
    handover('09:50', SARI.id, 'offered', { offeredTo: DEWI.id }),
    handover('09:55', DEWI.id, 'declined'),
  ]);
  expect(await screen.findByText('Dewi declined your handover')).toBeVisible();
});

it("lets her take over a colleague's woman unasked", async () => {
  const app = await onWard([DEWIS]);
  await tap(/^SA/, 'More', /^Responsible midwife/, 'Take over');
  expect(await stepsOf(app)).toEqual(['taken_over']);
});

it('asks her to take over a woman whose midwife was removed', async () => {
  const app = await onWard([DEWIS], { colleague: { ...DEWI, removed: true } });
  await tap(/her midwife is no longer a member/, 'Take over');
  expect(await stepsOf(app)).toEqual(['taken_over']);
});

it("leaves a colleague's woman out of her own list", async () => {
  await onWard([DEWIS]);
  await choose('Show', 'Mine');
  expect(await screen.findByText(/^You have no women/)).toBeVisible();
});

it('says that she is off duty once her reminders are cancelled', async () => {
  const { services } = await onWard([DEWIS, ...everythingAt('09:45')]);
  await tap('Go off duty');
  await screen.findByText(/^You are off duty/);
  expect(services.reminders.pending).toEqual([]);
});

it('shows a woman who has left as left, with closing in place of what is late', async () => {
  await onWard([HERS, referral('08:15', { leftAt: iso('08:30'), destination: 'RSUD Kota' })]);
  expect(await screen.findByTestId('left-card')).toHaveTextContent(
    /^SALeft 08:30 · RSUD KotaDoes not ring for youI go with herClose case$/,
  );
});

describe("a midwife who has checked the baby of a colleague's woman who left", () => {
  beforeEach(() =>
    onWard([
      DEWIS,
      birth('09:30'),
      referral('09:40', { leftAt: iso('09:50') }),
      changed(babyCheck('09:55', 'well'), { recordedBy: SARI.id }),
    ]),
  );

  it("finds the baby's next check in the list", async () => {
    expect(await screen.findByTestId('left-card')).toHaveTextContent(
      /Rings for the baby only · Baby check in 10 min/,
    );
  });

  it("is told on the woman's screen that the baby rings", async () => {
    await tap(/^SA/);
    expect(await screen.findByText(/^Referred and left · Rings for the baby only/)).toBeVisible();
  });

  it('is told that nothing rings once she is off duty', async () => {
    await tap('Go off duty');
    expect(await screen.findByText('Does not ring for you')).toBeVisible();
  });
});
