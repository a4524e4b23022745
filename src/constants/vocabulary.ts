/** The stored codes, each with the word that the singer sees. */

export const TAKE_KINDS = {
  cover: 'Cover',
  original: 'Original',
  warmup: 'Warm-up',
  freeform: 'Free-form',
};
export type TakeKind = keyof typeof TAKE_KINDS;

export const FEEDBACK_CATEGORIES = { bug: 'Bug', idea: 'Idea', other: 'Other' };
export type FeedbackCategory = keyof typeof FEEDBACK_CATEGORIES;

export const FEEDBACK_STATUSES = { queued: 'Queued', sent: 'Sent', failed: 'Failed' };
export type FeedbackStatus = keyof typeof FEEDBACK_STATUSES;

export const UNLABELED = 'Unlabeled';
