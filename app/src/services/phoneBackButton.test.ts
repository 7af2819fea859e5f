import { DeviceEventEmitter, NativeModules } from 'react-native';
import { phoneBackButton } from './phoneBackButton';

// Jest picks the iOS files, and iOS has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const leaveApp = jest.fn();
NativeModules.DeviceEventManager = { invokeDefaultBackPressHandler: leaveApp };

const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');

it('does not leave the app while the button is taken', () => {
  phoneBackButton.take(jest.fn());

  pressBack();

  expect(leaveApp).not.toHaveBeenCalled();
});

it('tells only the latest taker', () => {
  const told = [];
  phoneBackButton.take(() => told.push('form'));
  phoneBackButton.take(() => told.push('sheet'));

  pressBack();

  expect(told).toEqual(['sheet']);
});

it('returns the button to the earlier taker', () => {
  const told = [];
  phoneBackButton.take(() => told.push('form'));
  const giveBack = phoneBackButton.take(() => told.push('sheet'));

  giveBack();
  pressBack();

  expect(told).toEqual(['form']);
});
