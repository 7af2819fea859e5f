import { series } from '@lahira/domain';

/** The items in order, in lists of at most `size`. */
export function chunksOf<Item>(items: Item[], size: number): Item[][] {
  const starts = series(Math.ceil(items.length / size), 0, size);
  return starts.map((start) => items.slice(start, start + size));
}
