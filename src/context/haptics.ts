import { useJournal } from './journal';

export const useHaptic = (): (() => void) => useJournal().device.system.haptic;
