/** Forms of address, which would give every name the same first letter. */
const TITLE = /^(ny|nn|ibu|bu|mrs|ms)[.\s]+(?=\S)/i;

export function initialsOf(name: string): string {
  const initials = name
    .replace(TITLE, '')
    .split(/\s+/)
    .map((word) => word.match(/\p{L}/u)?.[0])
    .filter((letter) => letter !== undefined);
  return initials.slice(0, 3).join('').toUpperCase() || '?';
}
