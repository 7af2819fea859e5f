/** It cuts between words where it can, since half of a dose would read as another dose. */
export function shorten(text: string, maxLetters: number): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  if (letters.length <= maxLetters) {
    return letters.join('');
  }
  const lastSpace = letters.lastIndexOf(' ', maxLetters);
  const end = lastSpace > 0 ? lastSpace : maxLetters;
  return `${letters.slice(0, end).join('')}…`;
}
