export const clamp = (value: number, min: number, max: number): number => Math.max(min, Math.min(max, value));

/** The first of the items that measure the most, or null when there are none. */
export const greatest = <Item>(items: Item[], measure: (item: Item) => number): Item | null =>
  items.reduce<Item | null>(
    (best, item) => (best !== null && measure(best) >= measure(item) ? best : item),
    null,
  );
