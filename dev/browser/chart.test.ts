import { caseAdmitted, dilation, everythingAt, fhr } from '@lahira/domain/test/labours';
import { lightColors } from '@theme/colors';
import { tapHeartRate } from './chart';
import { expect, test } from './fixtures';

test('a small phone shows all that matters without scrolling', async ({ clinic }) => {
  const phone = await clinic.atBedside(
    caseAdmitted('02:00'),
    ...everythingAt('09:30'),
    fhr('09:55', 105),
  );
  const cervix = phone.part('panel-cervix');

  for (const part of [
    phone.text('Siti Aminah'),
    phone.part('due'),
    phone.button(/Abnormal FHR/),
    phone.button('FHR · 105 (!) · 5 min ago'),
    phone.text('on the alert line, 4 h before the action line'),
    phone.part('panel-fhr'),
    cervix.locator(`path[stroke="${lightColors.warning}"]`),
    cervix.locator(`path[stroke="${lightColors.danger}"]`),
  ]) {
    await expect(part).toBeInViewport();
  }
  const { y, height } = await cervix.boundingBox();
  expect(y + height).toBeLessThan((await phone.button('Add').boundingBox()).y);
});

test('a labour past 24 hours opens at now', async ({ clinic }) => {
  await clinic.setClock('14:00+1');
  const phone = await clinic.atBedside(dilation('08:00', 2), fhr('13:50+1', 100));

  await expect(
    phone.part('panel-fhr').last().locator(`path[fill="${lightColors.danger}"]`),
  ).toBeInViewport();
});

test('a tapped point shows its value, time and author', async ({ clinic }) => {
  const phone = await clinic.atBedside(fhr('09:00', 144), fhr('09:30', 132));

  await tapHeartRate(phone, '09:00', 144);

  await expect(phone.sheet).toContainText(/FHR 144.*07\/01\/2027, 09:00.*Sari.*Delete.*Edit$/);
});

test('a pinch zooms the time axis, and opens no entry', async ({ clinic }) => {
  const phone = await clinic.atBedside(...everythingAt('09:30'));
  // A screen that has just opened takes no touches, and hovering waits until it does.
  await phone.part('chart').hover();
  const panel = await phone.part('panel-fhr').boundingBox();
  const touch = await phone.page.context().newCDPSession(phone.page);
  const fingers = (spread) =>
    [-spread, spread].map((offset, id) => ({ id, x: 170 + offset, y: panel.y + 55 }));

  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (const spread of [40, 50, 60, 70, 80, 90]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingers(spread),
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  const width = () =>
    phone
      .part('panel-fhr')
      .evaluateAll((tiles) => tiles.reduce((sum, tile) => sum + tile.clientWidth, 0));
  await expect.poll(width).toBeGreaterThan(panel.width * 1.4);
  await expect(phone.sheet).toBeHidden();
});

test('scrolling and the ticking clock redraw no panel', async ({ clinic }) => {
  const phone = await clinic.atBedside(...everythingAt('09:50'));
  await expect(phone.part('due')).toContainText('in 20 min');
  const changes = await phone.page.evaluateHandle(() => {
    const seen = [];
    const observer = new MutationObserver((records) => seen.push(...records));
    document
      .querySelectorAll('[data-testid^=panel-]')
      .forEach((panel) =>
        observer.observe(panel, { subtree: true, attributes: true, childList: true }),
      );
    return seen;
  });

  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(400, 200);
  await clinic.setClock('10:10');

  await expect(phone.part('due')).toContainText('in 10 min');
  expect(await changes.evaluate((seen) => seen.length)).toBe(0);
});
