import { SystemZone } from 'luxon';

const MINUTE_MS = 60_000;
/** Making a formatter is slow on a phone, so one serves for this long. */
const FRESH_MS = 1_000;

const DIGITS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

let clock: { formatter: Intl.DateTimeFormat; madeAtMs: number } | undefined;

function readClock(atMs: number): string {
  if (!clock || Math.abs(Date.now() - clock.madeAtMs) >= FRESH_MS)
    clock = { formatter: new Intl.DateTimeFormat('en-US', DIGITS), madeAtMs: Date.now() };
  return clock.formatter.format(atMs);
}

/** The zone that the device is in now. Hermes's `Date` keeps the one it started in; a new formatter doesn't. */
export class CurrentZone extends SystemZone {
  /** In minutes east of UTC. */
  override offset(atMs: number): number {
    const [month, day, year, hour, minute] = readClock(atMs).match(/\d+/g)!.map(Number);
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(atMs / MINUTE_MS);
  }
}
