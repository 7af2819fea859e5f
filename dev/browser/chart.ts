import { HOUR, localClock } from '@lahira/domain';
import { at } from '@lahira/domain/test/labours';

// The chart's scale on screen, for a case admitted at 08:00.
const xOf = (clock) => 8 + ((at(clock) - at('08:00')) / HOUR) * 44;
const clockAt = (x) => localClock(at('08:00') + ((x - 8) / 44) * HOUR, 'Asia/Jakarta');

const heartRateAt = (clock, bpm) => ({ x: xOf(clock), y: 6 + (200 - bpm) * 0.8 });

/** Where the cervix panel's line of that colour starts, read back from the drawing. */
export async function startOfLine(phone, colour) {
  const drawn = await phone
    .part('panel-cervix')
    .locator(`path[stroke="${colour}"]`)
    .getAttribute('d');
  const [x, y] = drawn.match(/[\d.]+/g).map(Number);
  return `${clockAt(x)} / ${10 - (y - 6) / 12} cm`;
}

export async function tapHeartRate(phone, clock, bpm) {
  // Waits until the screen takes taps.
  await phone.button('Zoom in').hover();
  const panel = await phone.part('panel-fhr').boundingBox();
  const { x, y } = heartRateAt(clock, bpm);
  await phone.page.touchscreen.tap(panel.x + x, panel.y + y);
}
