import { useStore } from 'zustand';
import { warnAndCarryOn } from '@/utils/errors';
import { useJournal } from './journal';

export const useIsOnboarded = (): boolean => useStore(useJournal().onboarded.state);

export interface Onboarding {
  /** Resolves whatever the answer is: the Recorder explains a refusal. */
  askForMicrophone(): Promise<unknown>;
  finish(): Promise<void>;
}

export function useOnboarding(): Onboarding {
  const { onboarded, device } = useJournal();
  return {
    askForMicrophone: () =>
      device.microphone.requestPermission().catch(warnAndCarryOn('asking for the microphone')),
    finish: () => onboarded.update(() => true),
  };
}
