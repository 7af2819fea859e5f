import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { withTimeout } from '@utils/withTimeout';
import type { PdfPrinter } from './documents';
import { IOS_MARGIN } from './paperSizes';
import { prepareFilePath } from './phoneFiles';

/** On iOS the library never answers if the page fails to load. On Android it gives up after 30 s. */
const PRINT_TIMEOUT_MS = 31_000;

export const phonePdf: PdfPrinter = {
  async print(name, html, { width, height }) {
    const printing = generatePDF({
      html,
      width,
      height,
      padding: IOS_MARGIN,
      bgColor: '#FFFFFF',
    });
    const { filePath } = await withTimeout(printing, PRINT_TIMEOUT_MS);
    // Named afterwards, because Android adds random digits to the library's `fileName`.
    const path = await prepareFilePath(name, 'pdf');
    await RNFS.moveFile(filePath, path);
    return { path, mimeType: 'application/pdf' };
  },
};
