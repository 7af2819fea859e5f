/** For `sort`. Unlike `localeCompare`, it gives the same order on every device. */
export function compareText(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

/** For `sort`. */
export function trueFirst(a: boolean, b: boolean): number {
  if (a === b) {
    return 0;
  }
  return a ? -1 : 1;
}
