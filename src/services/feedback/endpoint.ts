import axios from 'axios';
import type { FeedbackItem } from '@/db/feedback';

const TIMEOUT_MS = 10_000;
const ALLOWED = /^(https:\/\/[^/\s]|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

/** Rejects on anything but a 2xx answer. */
export type PostFeedback = (item: FeedbackItem) => Promise<void>;

/** Null unless the address is HTTPS or on this machine. */
export function feedbackEndpoint(url: string | undefined): PostFeedback | null {
  if (!url || !ALLOWED.test(url)) return null;
  return async ({ id, category, message, createdAt }) => {
    await axios.post(url, { id, category, message, createdAt }, { timeout: TIMEOUT_MS });
  };
}
