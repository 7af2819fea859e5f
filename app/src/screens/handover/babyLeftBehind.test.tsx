import { MOTHER } from '@lahira/domain';
import {
  babyTemp,
  birth,
  bloodLoss,
  caseAdmitted,
  changed,
  closing,
  handover,
  iso,
  referral,
} from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { SARI } from '../../../test/oldSqlite';
import { DEWI, onWard } from '../../../test/onWard';
import { choose, flush, tap, type } from '../../../test/renderApp';

const HERS = caseAdmitted('08:00', { createdBy: SARI.id });
const DEWIS = caseAdmitted('08:00', { createdBy: DEWI.id });
const BABY = birth('09:50', { mode: 'spontaneous_vaginal', recordedBy: DEWI.id });
const LEFT = referral('09:52', { leftAt: iso('09:55'), recordedBy: DEWI.id });

it("shows a colleague the baby's first check before anyone has recorded one", async () => {
  await onWard([DEWIS, BABY, LEFT]);

  expect(await screen.findByTestId('left-card')).toHaveTextContent(
    /Rings for the baby only · Baby check in 5 min/,
  );
});

describe('a cold baby whose mother left with a haemorrhage', () => {
  const ENTRIES = [DEWIS, BABY, bloodLoss('09:51', 800), LEFT, babyTemp('09:58', 35)];

  it("has her warning on the ward's card", async () => {
    await onWard(ENTRIES);

    expect(await screen.findByTestId('left-card')).toHaveTextContent(/Danger sign in the baby/);
  });

  it("has her warning counted above the list, and her mother's is not", async () => {
    await onWard(ENTRIES);

    expect(await screen.findByTestId('ward-summary')).toHaveTextContent(/0 women.*1 warning/);
  });

  it("has her warning above the chart, before her mother's", async () => {
    await onWard(ENTRIES);

    await tap(/^SA/);

    expect(await screen.findByRole('button', { name: /^Danger sign in the baby/ })).toBeVisible();
  });

  it('has her warning first on the emergency page', async () => {
    await onWard(ENTRIES);

    await tap(/^SA/, 'Emergency');

    expect(screen.getByText(/^Danger sign in the baby · /)).toBeVisible();
  });

  it("is the one whom the emergency page's Refer is for", async () => {
    await onWard(ENTRIES);

    await tap(/^SA/, 'Emergency', 'Refer');

    expect(screen.getByRole('heading', { name: 'Newborn referral' })).toBeVisible();
  });

  it("has the only check that the ward's emergency page calls due", async () => {
    await onWard(ENTRIES);

    await tap(/^SA/, 'Emergency');

    expect(screen.getByRole('button', { name: /^Baby check.* min/ })).toBeVisible();
    expect(screen.getByRole('button', { name: 'BP, Not recorded' })).toBeVisible();
  });
});

describe('a drug entered once the mother has left without her baby', () => {
  async function saveAmpicillin(...entries) {
    const app = await onWard([DEWIS, BABY, LEFT, ...entries]);
    await tap(/^SA/, 'Emergency', 'Drug');
    await type({ 'Drug or fluid': 'Ampicillin' });
    await tap(/^Save/);
    return app;
  }

  it('is not saved on the ward until she says whom it is for', async () => {
    const app = await saveAmpicillin();

    expect((await app.stored()).medications).toEqual([]);
    expect(screen.getByText('For: This is needed')).toBeVisible();
  });

  it("is the baby's once she says so", async () => {
    const app = await saveAmpicillin();

    await choose('For', 'Baby');
    await tap(/^Save/);

    expect((await app.stored()).medications).toMatchObject([{ patient: 1 }]);
  });

  it("is the mother's for the midwife who goes with her", async () => {
    const app = await saveAmpicillin(handover('09:53', SARI.id, 'escort_started'));

    expect((await app.stored()).medications).toMatchObject([{ patient: MOTHER }]);
  });
});

it('asks whom a drug is for while a referred baby may still be waiting to leave', async () => {
  await onWard([DEWIS, changed(BABY, { referredAt: iso('09:58') }), LEFT]);
  await tap(/^SA/, 'Emergency', 'Drug');
  await type({ 'Drug or fluid': 'Gentamicin' });

  await tap(/^Save/);

  expect(screen.getByText('For: This is needed')).toBeVisible();
});

describe('a fit tapped once the mother has left', () => {
  async function tapFit(...entries) {
    const app = await onWard([DEWIS, ...entries]);
    await tap(/^SA/, 'Emergency', 'Fit');
    return app;
  }

  it("is not saved as the mother's by a midwife who has her baby", async () => {
    const app = await tapFit(BABY, LEFT);

    expect(screen.getByText('Are you with the mother?')).toBeVisible();
    expect((await app.stored()).observations).toEqual([]);
  });

  it('is saved once she says that she is with her', async () => {
    const app = await tapFit(BABY, LEFT);

    await tap('I am with her');

    expect((await app.stored()).observations).toMatchObject([{ code: 'fit' }]);
  });

  it.each([
    ['by her escort', [BABY, LEFT, handover('09:53', SARI.id, 'escort_started')]],
    ['if the baby went along', [BABY, changed(LEFT, { babyGoesAlong: true })]],
    ['before the birth', [LEFT]],
  ])('is saved at once %s', async (_, entries) => {
    const app = await tapFit(...entries);

    expect((await app.stored()).observations).toMatchObject([{ code: 'fit' }]);
  });
});

it("offers the baby's midwife a handover in place of going off duty", async () => {
  await onWard([HERS, BABY, LEFT]);

  expect(await screen.findByRole('button', { name: 'Hand over' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Go off duty' })).toBeNull();
});

it("tells the escort at the review that closing ends the baby's reminders", async () => {
  await onWard([HERS, BABY, LEFT, handover('09:53', SARI.id, 'escort_started')]);

  await tap('Close case', 'Review');

  expect(await screen.findByText(/^Her baby may still be on the ward/)).toBeVisible();
});

describe("when the escort closes a case that is a colleague's", () => {
  async function afterClosing(baby) {
    const closed = changed(closing('09:59', 'referred_out'), { recordedBy: DEWI.id });
    await onWard([DEWIS, baby, LEFT], {
      laterEntries: [changed(DEWIS, { status: 'closed' }), closed],
    });
    await flush();
  }

  it("the ward is told that the baby's reminders have stopped", async () => {
    await afterClosing(BABY);

    expect(await screen.findByTestId('case-notice')).toHaveTextContent(
      /Closed by Dewi.*Her baby's checks no longer ring/,
    );
  });

  it('reopening it suggests that care goes on', async () => {
    await afterClosing(BABY);

    await tap('Open case', 'More', /^Reopen to correct/);

    expect(screen.getByRole('radio', { name: /^Yes/ })).toBeChecked();
  });

  it('the ward is told nothing if the baby was referred too', async () => {
    await afterClosing(changed(BABY, { referredAt: iso('09:55') }));

    expect(screen.queryByTestId('case-notice')).toBeNull();
  });
});
