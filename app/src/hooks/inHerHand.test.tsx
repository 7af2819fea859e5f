import { birth, caseAdmitted, dilation, fhr } from '@lahira/domain/test/labours';
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { atBedside, flush, renderApp, tap } from '../../test/renderApp';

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

it('gives a short buzz for a save', async () => {
  const { services } = await atBedside();

  await tap('Emergency', 'Help called');

  expect(services.feedback.buzzes).toEqual(['saved']);
});

describe('a save that opens a warning', () => {
  let feedback;

  beforeEach(async () => {
    ({ feedback } = (await atBedside()).services);
    await tap('Emergency', 'Cord prolapse');
    await flush();
  });

  it('ends on the buzz of a warning', () => {
    expect(feedback.buzzes).toEqual(['saved', 'warning']);
  });

  it('is announced with the woman and the finding', () => {
    expect(feedback.announcements).toEqual([
      expect.stringMatching(/Urgent.*Siti Aminah.*Cord prolapse/),
    ]);
  });
});

it('does not buzz again for a warning that was already open', async () => {
  const { services } = await renderApp({ entries: [caseAdmitted('08:00'), fhr('09:55', 90)] });

  await tap(/^SA/);

  expect(services.feedback.buzzes).toEqual([]);
});

it("gives her theme to the phone's own dialogs", async () => {
  const { services } = await renderApp({
    prepare: ({ settings }) =>
      settings.set('preferences', JSON.stringify({ language: 'en', theme: 'dark' })),
  });

  expect(services.display.theme).toBe('dark');
});

describe('with a home bar of 34 points', () => {
  const usualInsets = useSafeAreaInsets.getMockImplementation();

  beforeEach(() => useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: 34, left: 0 }));
  afterEach(() => useSafeAreaInsets.mockImplementation(usualInsets));

  it('lifts a form only by the rest of the keyboard', async () => {
    await renderApp();
    await tap('New case');
    const [frame] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findAllByType('View');
    const layout = { x: 0, y: 0, width: 360, height: 640 };

    await flush(() => fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout } }));
    await flush(() =>
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { screenY: 340, height: 300 },
      }),
    );

    expect(frame).toHaveStyle({ paddingBottom: 300 - 34 });
  });
});
