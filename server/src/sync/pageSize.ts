import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const compress = promisify(gzip);

/** True for a page that fits even before it is compressed. */
export function isSmallPage(page: object, maxBytes: number): boolean {
  return Buffer.byteLength(JSON.stringify(page)) <= maxBytes;
}

/** A page with as many of the rows as fit in `maxBytes` once compressed, and at least one. */
export async function fitPage<Page extends object>(
  rowCount: number,
  maxBytes: number,
  pageOf: (rowCount: number) => Page,
): Promise<Page> {
  const page = pageOf(rowCount);
  if (rowCount <= 1 || isSmallPage(page, maxBytes)) {
    return page;
  }
  const { length: bytes } = await compress(JSON.stringify(page));
  if (bytes <= maxBytes) {
    return page;
  }
  const fewer = Math.max(1, Math.floor((rowCount * maxBytes) / bytes));
  return fitPage(fewer, maxBytes, pageOf);
}
