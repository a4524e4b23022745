import { lasting } from './process';

export type Status = 'granted' | 'denied' | 'undetermined';
export type Subject = 'microphone' | 'notifications' | 'exactAlarms';

/** `answer` is what the user will tap if asked. */
export const permissions = lasting(() => ({
  microphone: { status: 'undetermined' as Status, answer: 'granted' as Status },
  notifications: { status: 'undetermined' as Status, answer: 'granted' as Status },
  exactAlarms: { status: 'undetermined' as Status, answer: 'granted' as Status },
  prompts: [] as Subject[],
}));

export function permissionResponse(subject: Subject) {
  const { status } = permissions[subject];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function promptFor(subject: Subject) {
  if (permissions[subject].status !== 'undetermined') return;
  permissions.prompts.push(subject);
  permissions[subject].status = permissions[subject].answer;
}
