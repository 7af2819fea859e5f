import { DeviceEventEmitter, NativeModules } from 'react-native';
import { phoneBackButton } from './phoneBackButton';

// Jest picks the iOS files, and iOS has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const leaveApp = jest.fn();
NativeModules.DeviceEventManager = { invokeDefaultBackPressHandler: leaveApp };

const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');

it('does not leave the app while the button is intercepted', () => {
  phoneBackButton.intercept(jest.fn());

  pressBack();

  expect(leaveApp).not.toHaveBeenCalled();
});

it('calls only the latest handler', () => {
  const called = [];
  phoneBackButton.intercept(() => called.push('form'));
  phoneBackButton.intercept(() => called.push('sheet'));

  pressBack();

  expect(called).toEqual(['sheet']);
});

it('returns the button to the earlier handler', () => {
  const called = [];
  phoneBackButton.intercept(() => called.push('form'));
  const unsubscribe = phoneBackButton.intercept(() => called.push('sheet'));

  unsubscribe();
  pressBack();

  expect(called).toEqual(['form']);
});
