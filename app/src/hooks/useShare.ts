import { useAppContext } from '@context/AppContext';
import { AppError } from '@errors/AppError';
import { PAPER_SIZES } from '@services/paperSizes';
import { usePreference } from './usePreference';

export function useShare() {
  const { services, shareFile } = useAppContext();
  const paper = PAPER_SIZES[usePreference('paper')];
  const { pdf, files, sharing } = services;

  const withShareError = (shared: Promise<void>) =>
    shared.catch((cause: unknown) => {
      throw new AppError('not_shared', cause);
    });

  return {
    pdf: (name: string, htmlFor: (size: typeof paper) => string) =>
      withShareError(shareFile(() => pdf.print(name, htmlFor(paper), paper))),
    csv: (name: string, content: string) =>
      withShareError(shareFile(() => files.writeCsv(name, content))),
    json: (name: string, content: object) =>
      withShareError(shareFile(() => files.writeJson(name, JSON.stringify(content)))),
    workbook: (name: string, content: ArrayBuffer) =>
      withShareError(shareFile(() => files.writeWorkbook(name, content))),
    text: (text: string) => withShareError(sharing.shareText(text)),
  };
}
