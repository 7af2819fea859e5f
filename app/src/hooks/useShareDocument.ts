import type { LocalLabour } from '@db/localLabour';
import type { DocumentData } from '@documents/documentData';
import { fileNameOf } from '@documents/fileNameOf';
import type { PaperSize } from '@services/documents';
import { useDocumentData } from './useDocumentData';
import { useShare } from './useShare';

type DocumentWriter = (documentData: DocumentData, paper: PaperSize) => string;

/** Shares a PDF about one case, under a name that no other case's file has. */
export function useShareDocument(labour: LocalLabour) {
  const share = useShare();
  const documentData = useDocumentData(labour);
  return (title: string, write: DocumentWriter) =>
    share.pdf(fileNameOf(title, documentData), (paper) => write(documentData, paper));
}
