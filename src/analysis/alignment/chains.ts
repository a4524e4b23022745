/** A way through both melodies that ends on note `a` of the first and note `b` of the second. */
export interface Chain {
  a: number;
  b: number;
  score: number;
  before: this | undefined;
}

/** The links of a chain, from its start. */
export function linksOf<Link extends Chain>(last: Link | undefined): Link[] {
  const links: Link[] = [];
  for (let link = last; link; link = link.before) links.push(link);
  return links.reverse();
}

export interface Leaders<Link extends Chain> {
  add(chain: Link): void;
  /** The best chain so far of those that end before note `b`. */
  bestBefore(b: number): Link | undefined;
}

/** A Fenwick tree of running maxima, so both calls take logarithmic time. */
export function createLeaders<Link extends Chain>(noteCount: number): Leaders<Link> {
  const tree = new Array<Link | undefined>(noteCount + 1).fill(undefined);
  return {
    add(chain) {
      for (let node = chain.b + 1; node <= noteCount; node += node & -node) {
        const held = tree[node];
        if (held && held.score >= chain.score) return;
        tree[node] = chain;
      }
    },
    bestBefore(b) {
      let best: Link | undefined;
      for (let node = b; node > 0; node -= node & -node) {
        const held = tree[node];
        if (held && (!best || held.score >= best.score)) best = held;
      }
      return best;
    },
  };
}
