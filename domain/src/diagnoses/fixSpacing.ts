const SHORTEST_PART = 4;

function splitInTwo(word: string, knownWords: Set<string>): string[] {
  for (let cut = SHORTEST_PART; cut <= word.length - SHORTEST_PART; cut += 1) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    if (parts.every((part) => knownWords.has(part))) {
      return parts;
    }
  }
  return [word];
}

/** Joins "oligo hidramnion" and splits "talipusat", where that gives known words. */
export function fixSpacing(words: string[], knownWords: Set<string>): string[] {
  const joined: string[] = [];
  for (const word of words) {
    const previous = joined[joined.length - 1];
    if (previous !== undefined && knownWords.has(previous + word)) {
      joined[joined.length - 1] = previous + word;
    } else {
      joined.push(word);
    }
  }
  return joined.flatMap((word) => (knownWords.has(word) ? [word] : splitInTwo(word, knownWords)));
}
