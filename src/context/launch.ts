import type { InitialState } from '@react-navigation/native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { device } from '@/device';
import { useSplash } from '@/device/system/splash';
import { FONT_FILES } from '@/lib/fonts';
import { type Journal, openJournal } from '@/services/journal';

const HOME = { routes: [{ name: 'Tabs' }] };

type Outcome = { journal?: Journal; error?: unknown };

/** What lasts as long as the process. Android mounts React again in it after a change of text size or language. */
export interface Launch {
  outcome: StoreApi<Outcome>;
  retry(): void;
  /** The open screens, to come back to. */
  screens: StoreApi<InitialState | undefined>;
  /** Saves a take that was under way, and leaves the screen that failed. */
  afterCrash(): void;
}

/** Opens the journal on this device. */
export function startLaunch(): Launch {
  const outcome = createStore<Outcome>(() => ({}));
  const screens = createStore<InitialState | undefined>(() => undefined);

  function open(): void {
    outcome.setState({}, true);
    openJournal(device, { feedbackUrl: process.env.EXPO_PUBLIC_FEEDBACK_URL }).then(
      (journal) => outcome.setState({ journal }),
      (error) => outcome.setState({ error }),
    );
  }

  function afterCrash(): void {
    void outcome.getState().journal?.recorder.leave();
    screens.setState(HOME, true);
  }

  open();
  return { outcome, retry: open, screens, afterCrash };
}

/** Empty for as long as the splash screen is up. */
export function useOutcome(launch: Launch): Outcome {
  const outcome = useStore(launch.outcome);
  return useSplash(FONT_FILES, Boolean(outcome.journal ?? outcome.error)) ? outcome : {};
}
