import { useEffect, useState } from 'react';
import { localDayOf, msUntilTomorrow } from '@/utils/days';
import { useJournal } from './journal';

/** Also catches a clock or time zone that changes while the app is open. */
const RECHECK_MS = 30_000;

/** The local day, kept right across midnight and time in the background. */
export function useToday(): string {
  const { system } = useJournal().device;
  const [, setShownDay] = useState('');
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function check(): void {
      clearTimeout(timer);
      setShownDay(localDayOf(new Date()));
      timer = setTimeout(check, Math.min(RECHECK_MS, msUntilTomorrow(new Date())));
    }
    check();
    const unwatch = system.onForeground(check);
    return () => {
      clearTimeout(timer);
      unwatch();
    };
  }, [system]);
  return localDayOf(new Date());
}
