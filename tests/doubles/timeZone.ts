/** Hermes after a flight: `Date` and older formatters stay in the old zone, and a new formatter has the new one. */
import { lasting } from './process';

export const place = lasting(() => ({ zone: undefined as string | undefined }));

/** Jest's fake timers replace `Intl`, so this follows them. */
export function installTimeZone() {
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct: (Formatter, [locale, options]) => new Formatter(locale, { timeZone: place.zone, ...options }),
  });
}
