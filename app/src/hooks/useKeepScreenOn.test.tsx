import { birth, dilation } from '@lahira/domain/test/labours';
import { atBedside, tap } from '../../test/renderApp';

describe('the screen', () => {
  it.each(['Round', 'Emergency'])('stays on after she taps %s', async (button) => {
    const { services } = await atBedside();

    await tap(button);

    expect(services.display.isKeptOn).toBe(true);
  });

  it('may sleep again after the round', async () => {
    const { services } = await atBedside();

    await tap('Round', 'Close');

    expect(services.display.isKeptOn).toBe(false);
  });

  it('stays on in the second stage', async () => {
    const { services } = await atBedside([dilation('09:50', 10)]);

    expect(services.display.isKeptOn).toBe(true);
  });

  it('may sleep once the baby is born', async () => {
    const { services } = await atBedside([dilation('09:40', 10), birth('09:55')]);

    expect(services.display.isKeptOn).toBe(false);
  });
});
