import { NativeModules } from 'react-native';

const stored = new Map();
NativeModules.RNAsyncStorage = {
  getValues: async (_database, [key]) => (stored.has(key) ? [stored.get(key)] : []),
  setValues: async (_database, [entry]) => stored.set(entry.key, entry),
  removeValues: async (_database, [key]) => stored.delete(key),
};
const { phoneSettings } = require('./phoneSettings');

it('gives back a stored setting', async () => {
  await phoneSettings.set('language', 'id');

  expect(await phoneSettings.get('language')).toBe('id');
});

it('gives null for a removed setting', async () => {
  await phoneSettings.set('language', 'id');
  await phoneSettings.remove('language');

  expect(await phoneSettings.get('language')).toBeNull();
});
