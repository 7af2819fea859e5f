/** Joins the parts that are there. */
export function joinParts(parts: (string | false | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
