/** Forms of address, which would give every woman the same first letter. */
const TITLE = /^(ny|nn|ibu|bu|mrs|ms)[.\s]+(?=\S)/i;

export function initialsOf(name: string): string {
  const initials = name
    .replace(TITLE, '')
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return initials.slice(0, 3).join('').toUpperCase() || '?';
}
