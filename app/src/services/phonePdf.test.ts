import { NativeModules } from 'react-native';

const A4 = { width: 595, height: 842 };

const disk = new Map();
const convert = jest.fn(async ({ html }) => {
  disk.set('/cache/PDF_8231.pdf', html);
  return { filePath: '/cache/PDF_8231.pdf' };
});
NativeModules.HtmlToPdf = { convert };
NativeModules.RNFSManager = {
  RNFSTemporaryDirectoryPath: '/cache',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: async (path) => disk.has(path),
  unlink: async (path) => disk.delete(path),
  async moveFile(from, to) {
    if (disk.has(to)) {
      throw new Error('iOS does not move a file onto another.');
    }
    disk.set(to, disk.get(from)).delete(from);
  },
};
const { phonePdf } = require('./phonePdf');

beforeEach(() => disk.clear());

it('prints on white paper of the given size', async () => {
  await phonePdf.print('referral', '<p>Sari</p>', A4);

  expect(convert.mock.lastCall[0]).toMatchObject({ ...A4, bgColor: '#FFFFFF' });
});

it('leaves one file, under exactly the given name', async () => {
  await phonePdf.print('referral', '<p>Sari</p>', A4);

  expect([...disk.keys()]).toEqual(['/cache/referral.pdf']);
});

it('replaces an earlier PDF of the same name', async () => {
  await phonePdf.print('referral', '<p>Sari</p>', A4);

  const { path } = await phonePdf.print('referral', '<p>Dewi</p>', A4);

  expect(disk.get(path)).toBe('<p>Dewi</p>');
});

describe('when iOS fails to load the page and never answers', () => {
  const printReferral = () => phonePdf.print('referral', '<p>Sari</p>', A4);

  beforeEach(() => {
    jest.useFakeTimers();
    convert.mockReturnValueOnce(new Promise(() => {}));
  });

  afterEach(() => jest.useRealTimers());

  it('gives up', async () => {
    const results = Promise.allSettled([printReferral()]);

    await jest.advanceTimersByTimeAsync(31_000);

    expect(await results).toMatchObject([{ status: 'rejected' }]);
  });

  it('prints the next document', async () => {
    const first = Promise.allSettled([printReferral()]);
    await jest.advanceTimersByTimeAsync(31_000);
    await first;

    expect((await printReferral()).path).toBe('/cache/referral.pdf');
  });
});
