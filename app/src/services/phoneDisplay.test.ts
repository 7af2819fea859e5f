import { NativeModules } from 'react-native';

const phone = { isKeptOn: false, nightMode: 'follow system' };
const NIGHT_MODES = { dark: 'yes', light: 'no', unspecified: 'follow system' };

NativeModules.ReactNativeKCKeepAwake = {
  activate: () => Object.assign(phone, { isKeptOn: true }),
  deactivate: () => Object.assign(phone, { isKeptOn: false }),
};
NativeModules.Appearance = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getColorScheme: () => 'light',
  // Android ignores a name that it does not know.
  setColorScheme(name) {
    phone.nightMode = NIGHT_MODES[name] ?? phone.nightMode;
  },
};
const { phoneDisplay } = require('./phoneDisplay');

it('lets the screen sleep once it is released', () => {
  const release = phoneDisplay.keepOn();

  release();

  expect(phone.isKeptOn).toBe(false);
});

it('keeps the screen on when a round ends during an emergency', () => {
  const endEmergency = phoneDisplay.keepOn();
  const endRound = phoneDisplay.keepOn();

  endRound();

  expect(phone.isKeptOn).toBe(true);
  endEmergency();
});

it("gives her theme to the phone's dialogs", () => {
  phoneDisplay.setTheme('dark');

  expect(phone.nightMode).toBe('yes');
});

it("goes back to the phone's own theme", () => {
  phoneDisplay.setTheme('dark');

  phoneDisplay.setTheme('system');

  expect(phone.nightMode).toBe('follow system');
});
