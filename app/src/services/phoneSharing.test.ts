import { NativeModules } from 'react-native';

const REFERRAL = { path: '/cache/referral.pdf', mimeType: 'application/pdf' };

const open = jest.fn(async () => ({ success: true }));
NativeModules.RNShare = { open, getConstants: () => ({}) };
const { phoneSharing } = require('./phoneSharing');

it('shares a file by its URL and type', async () => {
  await phoneSharing.shareFile(REFERRAL);

  expect(open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/referral.pdf'],
    type: 'application/pdf',
  });
});

it('shares text as a message', async () => {
  await phoneSharing.shareText('Kode: K7M2QX');

  expect(open.mock.lastCall[0].message).toBe('Kode: K7M2QX');
});

it('does not treat cancelling as an error', async () => {
  open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(phoneSharing.shareFile(REFERRAL)).resolves.toBeUndefined();
});

it('rejects when no app can take the file', async () => {
  open.mockRejectedValueOnce(new Error('not_available'));

  await expect(phoneSharing.shareFile(REFERRAL)).rejects.toThrow('not_available');
});
