export function utf8Length(text: string): number {
  // Each byte that is not plain ASCII becomes one %XX.
  return encodeURIComponent(text).replace(/%../g, '.').length;
}
