import type { Signer } from '../signersOf';
import { signatureHtml } from './blocks';

/** Signatures side by side, to the right of any markup in `before`. */
export function signaturesHtml(signers: Signer[], before = ''): string {
  const signatures = signers.map((signer) => signatureHtml(signer.role, signer));
  return `<div class="signatures whole">${before}${signatures.join('')}</div>`;
}
