/** In points, 72 to the inch. */
export interface PaperSize {
  width: number;
  height: number;
}

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface SharedFile {
  path: string;
  mimeType: 'application/pdf' | 'text/csv' | 'application/json' | typeof WORKBOOK_TYPE;
}

export interface PdfPrinter {
  /** The name has no extension. The HTML sets its own page size and margins, and loads nothing. */
  print(name: string, html: string, paper: PaperSize): Promise<SharedFile>;
}

export interface Files {
  /** The name has no extension. */
  writeCsv(name: string, content: string): Promise<SharedFile>;
  writeJson(name: string, content: string): Promise<SharedFile>;
  writeWorkbook(name: string, content: ArrayBuffer): Promise<SharedFile>;
  /** Deletes every file that the app has made for sharing. */
  clear(): Promise<void>;
}

/** Both resolve when the share sheet closes. Cancelling it is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
