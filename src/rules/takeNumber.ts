interface Numbered {
  number: number;
  recordedAtMs: number;
}

const nextAfter = (takes: Numbered[]): number => Math.max(0, ...takes.map(({ number }) => number)) + 1;

/**
 * The number for a take that joins a song's day, where `others` keep theirs. It follows the takes sung before
 * it, or goes last if that number is in use.
 */
export function numberAmong(others: Numbered[], recordedAtMs: number): number {
  const inOrder = nextAfter(others.filter((other) => other.recordedAtMs <= recordedAtMs));
  return others.some(({ number }) => number === inOrder) ? nextAfter(others) : inOrder;
}

export const takeName = ({ number }: Pick<Numbered, 'number'>): string => `Take ${number}`;
