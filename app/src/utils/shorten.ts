/** It cuts between words where it can, since half of a dose would read as another dose. */
export function shorten(text: string, maxLetters: number): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  const start = letters.slice(0, maxLetters + 1).join('');
  return letters.length > maxLetters ? `${start.replace(/ \S*$/, '')}…` : start;
}
