/** What a reminder is on every platform. */

export const REMINDER = { title: 'Time to sing', body: 'Tap to record today’s take.' };

/** Fixed, so that scheduling a weekday again replaces its reminder. */
export const reminderId = (weekday: number): string => `reminder-${weekday}`;

/** Fixed, so that messages which are no reminders don't pile up. */
export const MESSAGE_ID = 'message';

export function clockTime(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}
