import { Buffer } from 'node:buffer';
import { basename } from 'node:path';
import { NativeModules } from 'react-native';

const disk = new Map();
NativeModules.RNFSManager = {
  RNFSTemporaryDirectoryPath: '/cache',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  exists: async (path) => disk.has(path),
  unlink: async (path) => disk.delete(path),
  writeFile: async (path, base64) => disk.set(path, Buffer.from(base64, 'base64')),
  readDir: async () => [...disk.keys()].map((path) => ({ path, name: basename(path) })),
};
const { phoneFiles } = require('./phoneFiles');

beforeEach(() => disk.clear());

it('writes a CSV file in UTF-8', async () => {
  const { path } = await phoneFiles.writeCsv('report', 'suhu,38 °C');

  expect(String(disk.get(path))).toBe('suhu,38 °C');
});

it("writes a workbook's bytes unchanged", async () => {
  const { path } = await phoneFiles.writeWorkbook('report', Uint8Array.of(80, 0, 128, 255).buffer);

  expect([...disk.get(path)]).toEqual([80, 0, 128, 255]);
});

it('clears a workbook', async () => {
  await phoneFiles.writeWorkbook('report', new ArrayBuffer(1));

  await phoneFiles.clear();

  expect(disk.size).toBe(0);
});

it('keeps characters that would break a path out of the name', async () => {
  const file = await phoneFiles.writeCsv('PMB Sari #2/2027', '');

  expect(file).toEqual({ path: '/cache/PMB-Sari-2-2027.csv', mimeType: 'text/csv' });
});

it('clears PDF and CSV files and nothing else', async () => {
  disk.set('/cache/referral.pdf', '').set('/cache/report.csv', '').set('/cache/http-cache', '');

  await phoneFiles.clear();

  expect([...disk.keys()]).toEqual(['/cache/http-cache']);
});
