export function compact<Item>(items: (Item | null | undefined)[]): Item[] {
  return items.filter((item): item is Item => item !== undefined && item !== null);
}
