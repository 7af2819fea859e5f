import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { flush, renderApp, tap } from '../../../test/renderApp';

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
