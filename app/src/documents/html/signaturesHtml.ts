import Mustache from 'mustache';
import type { Signatory } from '../documentData';
import type { Signer } from '../signersOf';

const SIGNATURE = '<div class="signature whole">{{role}}<b>{{name}}</b>{{regNumber}}</div>';

export function signatureHtml(role: string, { name, regNumber }: Signatory): string {
  return Mustache.render(SIGNATURE, { role, name, regNumber });
}

/** Signatures side by side, to the right of any markup in `before`. */
export function signaturesHtml(signers: Signer[], before = ''): string {
  const signatures = signers.map((signer) => signatureHtml(signer.role, signer));
  return `<div class="signatures whole">${before}${signatures.join('')}</div>`;
}
