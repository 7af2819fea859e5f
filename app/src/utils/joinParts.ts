/** Joins the parts, leaving out any that is empty, false or undefined. */
export function joinParts(parts: (string | false | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
