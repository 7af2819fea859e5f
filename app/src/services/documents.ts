/** In points, 72 to the inch. */
export interface PaperSize {
  width: number;
  height: number;
}

export interface SharedFile {
  path: string;
  mimeType: 'application/pdf' | 'text/csv';
}

export interface PdfPrinter {
  /** The name has no extension. The HTML sets its own page size and margins, and loads nothing. */
  print(name: string, html: string, paper: PaperSize): Promise<SharedFile>;
}

export interface Files {
  /** The name has no extension. */
  writeCsv(name: string, content: string): Promise<SharedFile>;
  /** Deletes every PDF and CSV that the app has made. */
  clear(): Promise<void>;
}

/** Both resolve when the share sheet closes. Cancelling it is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
