/** A take is recorded into `<id>.wav`, and after each pause into `<id>.1.wav`, `<id>.2.wav` and so on. */

export const segmentName = (takeId: string, index: number): string =>
  index === 0 ? `${takeId}.wav` : `${takeId}.${index}.wav`;

/** Each take's segments in the order that they were sung. Files that aren't audio are left out. */
export function segmentsByTake(names: string[]): Map<string, string[]> {
  const segments = names.flatMap((name) => {
    const parts = /^(.+?)(?:\.(\d+))?\.wav$/.exec(name);
    return parts ? [{ name, takeId: parts[1], index: Number(parts[2] ?? 0) }] : [];
  });
  const byTake = new Map<string, string[]>();
  for (const { name, takeId } of segments.sort((a, b) => a.index - b.index)) {
    byTake.set(takeId, [...(byTake.get(takeId) ?? []), name]);
  }
  return byTake;
}
