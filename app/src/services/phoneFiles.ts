import RNFS from 'react-native-fs';
import { WORKBOOK_TYPE, type Files } from './documents';

/** In no backup, within the share sheet's reach, and where html-to-pdf writes. */
const FOLDER = RNFS.TemporaryDirectoryPath;

/** Gives the path for a document, deleting any earlier one of the same name. */
export async function prepareFilePath(
  name: string,
  extension: 'pdf' | 'xlsx' | 'csv' | 'json',
): Promise<string> {
  // The libraries read a path as a URL, in which "/", "#", "?" and "%" have meanings.
  const path = `${FOLDER}/${name.replace(/\W+/g, '-')}.${extension}`;
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
  return path;
}

async function writeText(name: string, extension: 'csv' | 'json', text: string): Promise<string> {
  const path = await prepareFilePath(name, extension);
  await RNFS.writeFile(path, text, 'utf8');
  return path;
}

export const phoneFiles: Files = {
  async writeCsv(name, content) {
    return { path: await writeText(name, 'csv', content), mimeType: 'text/csv' };
  },

  async writeJson(name, content) {
    return { path: await writeText(name, 'json', content), mimeType: 'application/json' };
  },

  async writeWorkbook(name, content) {
    const path = await prepareFilePath(name, 'xlsx');
    // With 'ascii', the library writes each character's code as one byte.
    const characters = Array.from(new Uint8Array(content), (byte) => String.fromCharCode(byte));
    await RNFS.writeFile(path, characters.join(''), 'ascii');
    return { path, mimeType: WORKBOOK_TYPE };
  },

  async clear() {
    const entries = await RNFS.readDir(FOLDER);
    const documents = entries.filter(({ name }) => /\.(pdf|xlsx|csv|json)$/.test(name));
    await Promise.all(documents.map(({ path }) => RNFS.unlink(path)));
  },
};
