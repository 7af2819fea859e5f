const NO_BREAK_SPACE = '\u00a0';

/** No line ends between a figure and its unit, as in `25 min`. */
export function keepUnitsTogether(text: string): string {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

/** A line of short parts, as `joinParts` makes it, ends only between two of them. */
export function keepPartsTogether(text: string): string {
  return text.replace(/([^·]) /g, `$1${NO_BREAK_SPACE}`);
}

/** No line ends inside brackets, as in `Oxygen (Baby 2)`. */
export function keepBracketsTogether(text: string): string {
  return text.replace(/\(.*?\)/g, (bracketed) => bracketed.replace(/ /g, NO_BREAK_SPACE));
}
