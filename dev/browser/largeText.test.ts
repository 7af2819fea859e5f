import { dilation, fhr, pulse } from '@lahira/domain/test/labours';
import { lightColors } from '@theme/colors';
import { expect, test } from './fixtures';

const LARGEST = 1.4;
const WHOLE = { ratio: 0.99 };

const redMarks = (phone, panel) =>
  phone.part(`panel-${panel}`).locator(`path[fill="${lightColors.danger}"]`);

async function withLargestText(phone) {
  await phone.setTextScale(LARGEST);
  await phone.openCase();
  // Waits until the screen takes taps.
  await phone.button('Zoom in').hover();
  return phone;
}

async function tapMiddleOf(phone, mark) {
  const { x, y, width, height } = await mark.boundingBox();
  await phone.page.touchscreen.tap(x + width / 2, y + height / 2);
}

test.describe('with the largest text', () => {
  test("the chart's labels grow with it", async ({ clinic }) => {
    const phone = await clinic.atBedside(fhr('09:30', 140));
    const labelWidth = async () => (await phone.text('Moulding').boundingBox()).width;
    const usual = await labelWidth();

    await withLargestText(phone);

    expect((await labelWidth()) / usual).toBeCloseTo(LARGEST, 1);
  });

  test('a labour past 24 hours opens at now', async ({ clinic }) => {
    await clinic.setClock('14:00+1');

    const phone = await withLargestText(
      await clinic.atBedside(dilation('08:00', 2), fhr('13:50+1', 100)),
    );

    await expect(redMarks(phone, 'fhr').last()).toBeInViewport(WHOLE);
  });

  test('a tap on a point opens that reading', async ({ clinic }) => {
    const phone = await withLargestText(
      await clinic.atBedside(fhr('09:00', 100), fhr('09:30', 132)),
    );

    await tapMiddleOf(phone, redMarks(phone, 'fhr'));

    await expect(phone.sheet).toContainText('FHR 100');
  });

  test('a tap on the overview opens the chart at that place', async ({ clinic }) => {
    await clinic.setClock('14:00+1');
    const phone = await withLargestText(
      await clinic.atBedside(dilation('08:00', 2), pulse('15:00', 130), fhr('13:50+1', 140)),
    );
    await phone.tap('Overview');

    await tapMiddleOf(phone, redMarks(phone, 'vitals'));

    await expect(phone.button('Zoom in')).toBeVisible();
    await expect(redMarks(phone, 'vitals').first()).toBeInViewport(WHOLE);
  });

  test('both halves of a blood pressure show whole', async ({ clinic }) => {
    const phone = await withLargestText(await clinic.atBedside());
    await phone.startEntry('bp');

    await phone.press(['Systolic', '180'], ['Diastolic', '100']);

    for (const half of ['Systolic', 'Diastolic']) {
      await expect(phone.box(half)).toHaveCSS('font-size', '58.8px');
      expect(await phone.box(half).evaluate((box) => box.scrollWidth - box.clientWidth)).toBe(0);
    }
  });

  test('the keys of a pair stand where those of one value did', async ({ clinic }) => {
    const phone = await withLargestText(await clinic.atBedside());
    async function topOfKeys(name) {
      const keys = phone.sheet.getByRole('radiogroup', { name });
      await keys.hover();
      return (await keys.boundingBox()).y;
    }
    await phone.tap('Round');
    const top = await topOfKeys('Fetal heart rate');

    await phone.tap('Skip', 'Skip', 'Skip');

    expect(await topOfKeys('Systolic')).toBe(top);
  });
});
