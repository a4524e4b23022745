import type { Notices } from '@/services/notices';
import { useJournal } from './journal';

export const useNotices = (): Notices => useJournal().notices;
