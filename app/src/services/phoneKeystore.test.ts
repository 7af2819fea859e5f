import { NativeModules } from 'react-native';

NativeModules.Keystore = { getSecret: async () => undefined };
const { phoneKeystore } = require('./phoneKeystore');

it('gives null for a missing secret, where iOS answers undefined', async () => {
  expect(await phoneKeystore.get('token')).toBeNull();
});
