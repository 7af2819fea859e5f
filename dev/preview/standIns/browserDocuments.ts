import type { DeviceServices } from '@services/deviceServices';
import { WORKBOOK_TYPE, type SharedFile } from '@services/documents';

function download(name: string, content = new Blob()): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: name,
  }).click();
}

/** Chromium prints the PDF, and sharing anything downloads it. */
export function browserDocuments(): Pick<DeviceServices, 'pdf' | 'files' | 'sharing'> {
  const cache = new Map<string, Blob>();

  function keep(path: string, content: Blob, mimeType: SharedFile['mimeType']): SharedFile {
    cache.set(path, content);
    return { path, mimeType };
  }

  return {
    pdf: {
      async print(name, html) {
        const response = await fetch('/control/print', { method: 'POST', body: html });
        if (!response.ok) {
          throw new Error(await response.text());
        }
        return keep(`${name}.pdf`, await response.blob(), 'application/pdf');
      },
    },
    files: {
      writeJson: async (name, json) => keep(`${name}.json`, new Blob([json]), 'application/json'),
      writeCsv: async (name, csv) => keep(`${name}.csv`, new Blob([csv]), 'text/csv'),
      writeWorkbook: async (name, bytes) => keep(`${name}.xlsx`, new Blob([bytes]), WORKBOOK_TYPE),
      clear: async () => cache.clear(),
    },
    sharing: {
      shareFile: async ({ path }) => download(path, cache.get(path)),
      shareText: async (message) => download('message.txt', new Blob([message])),
    },
  };
}
