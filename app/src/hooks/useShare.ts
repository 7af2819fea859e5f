import { Failure } from '@api/Failure';
import { PAPER_SIZES } from '@documents/paper';
import { usePreference } from './usePreference';
import { usePhone } from '@context/PhoneContext';

export function useShare() {
  const { services, shareFile } = usePhone();
  const paper = PAPER_SIZES[usePreference('paper')];
  const { pdf, files, sharing } = services;

  const orSaySo = (shared: Promise<void>) =>
    shared.catch((cause: unknown) => {
      throw new Failure('not_shared', cause);
    });

  return {
    pdf: (name: string, htmlFor: (size: typeof paper) => string) =>
      orSaySo(shareFile(() => pdf.print(name, htmlFor(paper), paper))),
    csv: (name: string, content: string) => orSaySo(shareFile(() => files.writeCsv(name, content))),
    text: (text: string) => orSaySo(sharing.shareText(text)),
  };
}
