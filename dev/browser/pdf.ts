import { extractText, getDocumentProxy } from 'unpdf';

/** Each page's text, with its spacing evened out, and the size of the paper in millimetres. */
export async function readPdf(file) {
  const pdf = await getDocumentProxy(new Uint8Array(file));
  const { view } = await pdf.getPage(1);
  const { text } = await extractText(pdf);
  return {
    pages: text.map((page) => page.replace(/\s+/g, ' ')),
    millimetres: view.slice(2).map((points) => Math.round((points / 72) * 25.4)),
  };
}
