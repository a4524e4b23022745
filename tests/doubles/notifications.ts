/** expo-notifications, for weekly local notifications. */
import { hardware } from './audio/hardware';
import { permissionResponse, permissions, promptFor } from './permissions';
import { Emitter, isIos, lasting, native, volatile } from './process';

interface Request {
  identifier: string;
  content: { title: string; body: string };
  /** Weekday 1 is Sunday. */
  trigger: { type: string; weekday: number; hour: number; minute: number; channelId?: string };
}

type Handler = { handleNotification(): Promise<{ shouldShowBanner: boolean; shouldPlaySound: boolean }> };

export const system = lasting(() => ({
  scheduled: new Map<string, Request & { exact: boolean }>(),
  channels: new Set<string>(),
  shown: [] as { title: string; body: string; at: Date; sound: boolean }[],
  nextId: 0,
}));

const running = volatile(() => ({
  events: new Emitter(),
  handler: null as Handler | null,
  lastResponse: null as object | null,
}));

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { WEEKLY: 'weekly' };

export const setNotificationChannelAsync = (id: string) => native(() => void system.channels.add(id));

/** Android 13 says "denied" until it has been granted. */
function response() {
  const answer = permissionResponse('notifications');
  return isIos || answer.granted ? answer : { ...answer, status: 'denied' };
}

export const getPermissionsAsync = () => native(response);

export const requestPermissionsAsync = () =>
  native(() => {
    if (isIos || system.channels.size > 0) promptFor('notifications');
    return response();
  });

const allowsExactAlarms = () => isIos || permissions.exactAlarms.status === 'granted';

/** Android opens a page of its settings, however often the user has refused. */
export const requestExactAlarmPermissionsAsync = () =>
  native(() => {
    if (allowsExactAlarms()) return;
    permissions.prompts.push('exactAlarms');
    permissions.exactAlarms.status = permissions.exactAlarms.answer;
  });

const isWithin = (value: number, low: number, high: number) => value >= low && value <= high;

export const scheduleNotificationAsync = (request: Request) =>
  native(() => {
    const { type, weekday, hour, minute } = request.trigger;
    if (type !== 'weekly' || !isWithin(weekday, 1, 7) || !isWithin(hour, 0, 23) || !isWithin(minute, 0, 59)) {
      throw new RangeError(`Invalid trigger: ${JSON.stringify(request.trigger)}`);
    }
    const identifier = request.identifier ?? `notification-${system.nextId++}`;
    system.scheduled.set(identifier, { ...request, identifier, exact: allowsExactAlarms() });
    return identifier;
  });

export const cancelAllScheduledNotificationsAsync = () => native(() => system.scheduled.clear());

export const setNotificationHandler = (handler: Handler) => void (running.handler = handler);
export const addNotificationResponseReceivedListener = (listener: () => void) =>
  running.events.addListener('tap', listener);
export const getLastNotificationResponse = () => running.lastResponse;
export const clearLastNotificationResponse = () => void (running.lastResponse = null);

export function nextDue({ trigger }: Request, afterMs: number) {
  const due = new Date(afterMs);
  due.setDate(due.getDate() + ((trigger.weekday - 1 - due.getDay() + 7) % 7));
  due.setHours(trigger.hour, trigger.minute, 0, 0);
  if (due.getTime() <= afterMs) due.setDate(due.getDate() + 7);
  return due;
}

/** The app's handler has a say only while the app is in front. */
export async function deliverDue(fromMs: number, toMs: number) {
  if (permissions.notifications.status !== 'granted') return;
  for (const request of system.scheduled.values()) {
    const at = nextDue(request, fromMs);
    if (at.getTime() > toMs) continue;
    const behaviour = hardware.inBackground ? undefined : await running.handler?.handleNotification();
    const { shouldShowBanner = true, shouldPlaySound = true } = behaviour ?? {};
    const { title, body } = request.content;
    if (shouldShowBanner || shouldPlaySound) system.shown.push({ title, body, at, sound: shouldPlaySound });
  }
}

export function tap() {
  if (system.shown.length === 0) throw new Error('No notification has been shown.');
  running.lastResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
  running.events.emit('tap', running.lastResponse);
}
