import { compareText } from '../compare';

/** What places an entry among the others of its minute. */
export interface Entered {
  id: string;
  /** Epoch milliseconds, in whole minutes. */
  at: number;
  recordedBy?: string;
  entryNumber?: number;
}

type Numbered = Pick<Entered, 'entryNumber'>;

/** For `sort`. Entries from version 1 have no number, and come first. */
export function byEntryNumber(a: Numbered, b: Numbered): number {
  return (a.entryNumber ?? 0) - (b.entryNumber ?? 0);
}

/** False where their order is unknown: in one minute, by two midwives. */
export function isKnownToFollow(entry: Entered, other: Entered): boolean {
  if (entry.at !== other.at) {
    return entry.at > other.at;
  }
  return entry.recordedBy === other.recordedBy && byEntryNumber(entry, other) > 0;
}

/**
 * The oldest first. Within a minute, one midwife's readings of one thing keep the order in which
 * she entered them. Where the order is unknown, the reading of higher rank counts as the later.
 */
export function inEntryOrder<Item extends Entered & { type: string; fetus: number }>(
  readings: Item[],
  rankOf: (reading: Item) => number,
): Item[] {
  const asEntered = (a: Item, b: Item) =>
    a.at - b.at || byEntryNumber(a, b) || rankOf(a) - rankOf(b) || compareText(a.id, b.id);

  // A reading ranks no higher than her own re-check of it, and so stays before that.
  const ranked: { reading: Item; rank: number }[] = [];
  const recheckRanks = new Map<string, number>();
  for (const reading of [...readings].sort(asEntered).reverse()) {
    const key = [reading.at, reading.recordedBy, reading.type, reading.fetus].join();
    const ownRank = rankOf(reading);
    const rank = Math.min(ownRank, recheckRanks.get(key) ?? ownRank);
    recheckRanks.set(key, rank);
    ranked.push({ reading, rank });
  }
  return ranked
    .sort(
      (a, b) => a.reading.at - b.reading.at || a.rank - b.rank || asEntered(a.reading, b.reading),
    )
    .map(({ reading }) => reading);
}
