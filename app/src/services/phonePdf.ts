import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfPrinter } from './documents';
import { IOS_MARGIN } from './paperSizes';
import { prepareFilePath } from './phoneFiles';

export const phonePdf: PdfPrinter = {
  async print(name, html, { width, height }) {
    const { filePath } = await generatePDF({
      html,
      width,
      height,
      padding: IOS_MARGIN,
      bgColor: '#FFFFFF',
    });
    // Named afterwards, because Android adds random digits to the library's `fileName`.
    const path = await prepareFilePath(name, 'pdf');
    await RNFS.moveFile(filePath, path);
    return { path, mimeType: 'application/pdf' };
  },
};
