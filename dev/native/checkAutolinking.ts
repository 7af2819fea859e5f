import assert from 'node:assert/strict';
import { PLATFORMS, reactNative, type Platform } from './reactNativeCli';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-picker/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-fs',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-html-to-pdf',
  'react-native-notify-kit',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-svg',
];

interface Config {
  dependencies: Record<string, { name: string; platforms: Record<Platform, object | null> }>;
}

/** Autolinking skips a library whose set-up it cannot read, and the app then crashes on using it. */
export function checkAutolinking(): void {
  const { dependencies }: Config = JSON.parse(reactNative(['config']));

  for (const platform of PLATFORMS) {
    const linked = Object.values(dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);
    assert.deepEqual({ [platform]: linked.sort() }, { [platform]: NATIVE_LIBRARIES });
  }
}
