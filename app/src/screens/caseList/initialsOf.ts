/** Forms of address, which would give every name the same first letter. */
const TITLE = /^(ny|nn|ibu|bu|mrs|ms)[.\s]+(?=\S)/i;

const LETTER = /\p{L}/u;

export function wordsOfName(name: string): string[] {
  return name
    .replace(TITLE, '')
    .split(/\s+/)
    .filter((word) => LETTER.test(word));
}

export function initialsOf(name: string): string {
  const initials = wordsOfName(name).map((word) => word.match(LETTER)?.[0]);
  return initials.slice(0, 3).join('').toUpperCase() || '?';
}
