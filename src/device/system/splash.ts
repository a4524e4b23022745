import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts have loaded and the app is `ready`. Returns whether it is down. */
export function useSplash(fonts: Record<string, number>, ready: boolean): boolean {
  const [loaded, error] = useFonts(fonts);
  const done = ready && (loaded || error !== null);
  useEffect(() => {
    if (done) hide();
  }, [done]);
  return done;
}
