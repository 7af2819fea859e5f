import { series } from '@lahira/domain';
import {
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  bp,
  caseAdmitted,
  contraction,
  dilation,
  everythingAt,
  fhr,
  handover,
  ofTwin,
  pulse,
} from '@lahira/domain/test/labours';
import { lightColors } from '@theme/colors';
import { expect, test } from './fixtures';

const SIDEWAYS = { width: 640, height: 360 };
const WHOLE = { ratio: 0.99 };
const LONG_NAME = 'Ny. Siti Nurhaliza Kartika Dewi Saraswati';

const isCut = (part) =>
  part.scrollHeight > part.clientHeight + 2 || part.scrollWidth > part.clientWidth;

const slowLabourAtRisk = () => [
  caseAdmitted('01:00', { bed: '3', riskFactors: ['hypertension'] }),
  dilation('05:00', 4),
  dilation('09:00', 6),
  fhr('09:55', 105),
];

const rounds = (count) =>
  series(count).flatMap((half) => {
    const clock = `0${5 + Math.floor(half / 2)}:${half % 2 ? '30' : '00'}`;
    return [
      fhr(clock, half === count - 1 ? 105 : 140),
      contraction(clock, 3, 45),
      pulse(clock, 84),
    ];
  });

test.describe('on a small phone with a warning and risk factors', () => {
  for (const [kind, more] of [
    ['a warning', []],
    ['an urgent warning', [bp('09:58', 170, 112)]],
    [
      'a warning and a handover note',
      [handover('09:58', 'sari', 'taken_over', { note: 'Wants to walk' })],
    ],
  ]) {
    test(`the chart gets 60% of the height under ${kind}`, async ({ clinic }) => {
      const phone = await clinic.atBedside(...slowLabourAtRisk(), ...more);

      await expect(phone.text(phone.words.codes.hypertension).last()).toBeInViewport();
      expect((await phone.part('chart').boundingBox()).height).toBeGreaterThanOrEqual(0.6 * 640);
      await expect(phone.button('Zoom in')).toBeInViewport(WHOLE);
      await expect(phone.button('Zoom out')).toBeInViewport(WHOLE);
    });
  }

  test('the table shows ten rounds', async ({ clinic }) => {
    const phone = await clinic.atBedside(
      caseAdmitted('01:00', { riskNotes: 'Asthma' }),
      ...rounds(10),
    );

    await phone.tap('Table');

    await expect(phone.part('round').nth(9).getByRole('button').first()).toBeInViewport(WHOLE);
  });
});

test("the warning bar shows both twins' findings whole", async ({ clinic }) => {
  const phone = await clinic.atBedside(
    caseAdmitted('08:00', { fetusCount: 2 }),
    birth('09:30'),
    birth('09:40', { fetus: 2 }),
    ofTwin(1, babyCheck('09:45', 'fit')),
    ofTwin(1, babyTemp('09:50', 34)),
    ofTwin(2, babyBreathing('09:55', 70)),
  );

  expect(await phone.text(/09:55.*Fit · 09:45.* Urgent$/).evaluate(isCut)).toBe(false);
});

test.describe('the overview of a 30-hour labour', () => {
  const redMarks = (phone, panel) =>
    phone.part(`panel-${panel}`).first().locator(`path[fill="${lightColors.danger}"]`);
  let phone;

  test.beforeEach(async ({ clinic }) => {
    await clinic.setClock('14:00+1');
    phone = await clinic.atBedside(dilation('08:00', 2), pulse('15:00', 130), fhr('13:50+1', 100));
    await phone.tap('Overview');
  });

  test('shows every panel whole', async () => {
    const panels = phone.page.getByTestId(/^panel-/);

    await expect(panels).toHaveCount(10);
    for (const panel of await panels.all()) {
      await expect(panel).toBeInViewport(WHOLE);
    }
    await expect(redMarks(phone, 'fhr')).toBeInViewport();
  });

  test('opens the chart at the place that she taps', async () => {
    const { x, y } = await redMarks(phone, 'vitals').boundingBox();

    await phone.page.touchscreen.tap(x, y);

    await expect(phone.button('Zoom in')).toBeVisible();
    await expect(redMarks(phone, 'vitals')).toBeInViewport(WHOLE);
  });
});

test.describe('sideways', () => {
  test('the chart takes the whole width', async ({ clinic }) => {
    const phone = await clinic.atBedside(...slowLabourAtRisk());

    await phone.page.setViewportSize(SIDEWAYS);

    await expect
      .poll(async () => (await phone.part('chart').boundingBox()).height)
      .toBeGreaterThan(200);
    expect((await phone.part('chart').boundingBox()).width).toBe(SIDEWAYS.width);
  });

  test('the latest reading is in view between the insets of a notched phone', async ({
    clinic,
  }) => {
    await clinic.setClock('04:00+1');
    await clinic.admit(dilation('08:00', 2), fhr('04:00+1', 100));
    const phone = await clinic.phoneOf(clinic.sari);
    const devtools = await phone.page.context().newCDPSession(phone.page);
    await phone.page.setViewportSize({ width: 844, height: 390 });
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { left: 90, right: 90 } });

    await phone.openCase();

    await expect.poll(async () => (await phone.part('chart').boundingBox()).x).toBe(90);
    await expect(
      phone.part('panel-fhr').locator(`path[fill="${lightColors.danger}"]`),
    ).toBeInViewport(WHOLE);
  });

  test('every keypad fits without scrolling', async ({ clinic }) => {
    const phone = await clinic.atBedside(...everythingAt('09:30'));
    await phone.page.setViewportSize(SIDEWAYS);
    async function expectToFit() {
      await expect(phone.sheet.getByRole('radio').last()).toBeInViewport(WHOLE);
      await expect(phone.saveButton()).toBeInViewport(WHOLE);
    }

    await phone.tap('Full exam');
    for (const step of series(10, 1)) {
      await expect(phone.sheet).toContainText(`${step}/10`);
      await expectToFit();
      await phone.tap('Skip');
    }
    await phone.startEntry('oxytocin');
    await expectToFit();
  });
});

test.describe('on a tablet', () => {
  let phone;

  test.beforeEach(async ({ clinic }) => {
    await clinic.admit(caseAdmitted('07:00', { patientName: 'Maria Kogoya' }));
    phone = await clinic.atBedside(
      caseAdmitted('08:00', { patientName: LONG_NAME }),
      fhr('09:55', 105),
    );
    await phone.page.setViewportSize({ width: 768, height: 1024 });
    await expect(phone.part('case-card')).toHaveCount(2);
  });

  test('a long name is not cut', async () => {
    const name = phone.page.getByRole('heading', { name: LONG_NAME });

    expect(await name.evaluate(isCut)).toBe(false);
  });

  test('a card beside the chart opens that labour in its place', async () => {
    await phone.openCase(1);

    await expect(phone.page.getByRole('heading', { name: 'Maria Kogoya' })).toBeInViewport();
    await expect(phone.part('case-card').first()).toBeInViewport();
  });
});

test('a full ward mounts only the cards near the view', async ({ clinic }) => {
  for (const bed of series(20, 1)) {
    await clinic.admit(caseAdmitted('08:00', { bed: String(bed) }));
  }
  const phone = await clinic.phoneOf(clinic.sari);
  const cards = phone.part('case-card');
  await cards.nth(7).waitFor();

  // The list mounts its cards in batches.
  await phone.page.waitForTimeout(1000);

  expect(await cards.count()).toBeLessThan(15);
});
