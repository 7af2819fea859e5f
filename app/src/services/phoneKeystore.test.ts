import { NativeModules } from 'react-native';

const secrets = new Map();
NativeModules.Keystore = {
  getSecret: async (key) => secrets.get(key),
  setSecret: async (key, value) => secrets.set(key, value),
  removeSecret: async (key) => secrets.delete(key),
};
const { phoneKeystore } = require('./phoneKeystore');

it('gives back a stored secret', async () => {
  await phoneKeystore.set('token', 'secret');

  expect(await phoneKeystore.get('token')).toBe('secret');
});

it('gives null for a removed secret, where iOS answers undefined', async () => {
  await phoneKeystore.set('token', 'secret');
  await phoneKeystore.remove('token');

  expect(await phoneKeystore.get('token')).toBeNull();
});
