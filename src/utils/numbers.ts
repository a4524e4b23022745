export const clamp = (value: number, min: number, max: number): number => Math.max(min, Math.min(max, value));

/** The first of the items that measure the most, or null when there are none. */
export const greatest = <Item>(items: Item[], measure: (item: Item) => number): Item | null =>
  items.reduce<Item | null>(
    (best, item) => (best !== null && measure(best) >= measure(item) ? best : item),
    null,
  );

/** By bisection, the first of `count` indexes from which `holds` stays true; `count` if there is none. */
export function firstWhere(count: number, holds: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
