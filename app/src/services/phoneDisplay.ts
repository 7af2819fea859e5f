import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import type { Display } from './display';

/** The library has one switch, so the end of a round would turn it off during an emergency. */
let holdCount = 0;

export const phoneDisplay: Display = {
  keepOn() {
    holdCount += 1;
    activateKeepAwake();
    return () => {
      holdCount -= 1;
      if (holdCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
