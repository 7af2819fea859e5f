import type { Words } from '@i18n/locale';
import type { DeviceServices } from '@services/deviceServices';

type Outlets = Pick<DeviceServices, 'pdf' | 'sharing'>;

/** Every sheet has a header, so the marks hang on that. They take no height from the page. */
function markingStyle({ mark, notReal }: Words['practice']): string {
  return `<style>
  section > header { position: relative; }
  section > header::before { content: "${notReal}"; margin-right: 6pt; padding: 0 4pt; background: #000; color: #fff; font-weight: bold; }
  section > header::after { content: "${mark}"; position: absolute; top: 280pt; left: 0; width: 100%; font-size: 80pt; font-weight: bold; line-height: 1; text-align: center; color: rgba(0, 0, 0, 0.16); transform: rotate(-30deg); }
</style>`;
}

/** The phone's printer and share sheet, marking whatever goes through them. */
export function markedAsPractice({ pdf, sharing }: Outlets, { practice }: Words): Outlets {
  return {
    pdf: {
      print(name, html, paper) {
        const marked = html.replace('</head>', `${markingStyle(practice)}</head>`);
        return pdf.print(`${practice.mark} ${name}`, marked, paper);
      },
    },
    sharing: {
      shareFile: (file) => sharing.shareFile(file),
      shareText: (text) =>
        sharing.shareText(`${practice.notReal}\n\n${text}\n\n${practice.notReal}`),
    },
  };
}
