import { NativeModules } from 'react-native';
import { UnreadableSecretError } from './keystore';

const DAMAGED = Symbol('damaged');
const secrets = new Map();

NativeModules.Keystore = {
  async getSecret(key) {
    if (secrets.get(key) === DAMAGED) {
      throw Object.assign(new Error('Keystore operation failed'), { code: 'keystore' });
    }
    return secrets.get(key);
  },
  clearSecrets: async () => secrets.clear(),
};
const { phoneKeystore } = require('./phoneKeystore');

beforeEach(() => secrets.clear());

it('gives null for a missing secret, where iOS answers undefined', async () => {
  expect(await phoneKeystore.get('token')).toBeNull();
});

it('does not take a secret under a damaged key for a missing one', async () => {
  secrets.set('token', DAMAGED);

  await expect(phoneKeystore.get('token')).rejects.toBeInstanceOf(UnreadableSecretError);
});

it('can be read again once it is cleared', async () => {
  secrets.set('token', DAMAGED);

  await phoneKeystore.clear();

  expect(await phoneKeystore.get('token')).toBeNull();
});
