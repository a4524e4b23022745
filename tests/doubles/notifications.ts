/** expo-notifications, for weekly and immediate local notifications. */
import { DateTime, type WeekdayNumbers } from 'luxon';

import { hardware } from './audio/hardware';
import { permissionResponse, permissions, promptFor } from './permissions';
import { Emitter, isIos, lasting, native, volatile } from './process';
import { place } from './timeZone';

interface Request {
  identifier: string;
  content: { title: string; body: string };
  /** Weekday 1 is Sunday. */
  trigger: { type: string; weekday: number; hour: number; minute: number; channelId?: string };
}

type Handler = {
  handleNotification(notification: object): Promise<{ shouldShowBanner: boolean; shouldPlaySound: boolean }>;
};

export const system = lasting(() => ({
  scheduled: new Map<string, Request & { exact: boolean; zone?: string }>(),
  channels: new Set<string>(),
  channelsOff: false,
  shown: [] as { title: string; body: string; at: Date; sound: boolean }[],
  /** The ids of those that have not been dismissed, oldest first. */
  tray: new Set<string>(),
  nextId: 0,
}));

const running = volatile(() => ({
  events: new Emitter(),
  handler: null as Handler | null,
  lastResponse: null as object | null,
}));

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { WEEKLY: 'weekly' };

export const setNotificationChannelAsync = (id: string) =>
  native(() => {
    system.channels.add(id);
    return { id, importance: system.channelsOff ? AndroidImportance.NONE : AndroidImportance.HIGH };
  });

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
    if (!type) return present(request, new Date()).then(() => request.identifier);
    if (type !== 'weekly' || !isWithin(weekday, 1, 7) || !isWithin(hour, 0, 23) || !isWithin(minute, 0, 59)) {
      throw new RangeError(`Invalid trigger: ${JSON.stringify(request.trigger)}`);
    }
    const identifier = request.identifier ?? `notification-${system.nextId++}`;
    system.scheduled.set(identifier, {
      ...request,
      identifier,
      exact: allowsExactAlarms(),
      zone: place.zone,
    });
    return identifier;
  });

export const cancelAllScheduledNotificationsAsync = () => native(() => system.scheduled.clear());

export const dismissNotificationAsync = (id: string) => native(() => void system.tray.delete(id));

export const setNotificationHandler = (handler: Handler) => void (running.handler = handler);
export const addNotificationResponseReceivedListener = (listener: () => void) =>
  running.events.addListener('tap', listener);
export const getLastNotificationResponse = () => running.lastResponse;
export const clearLastNotificationResponse = () => void (running.lastResponse = null);

/** iOS follows the phone into a new time zone. Android keeps the moment that it worked out in the old one. */
export function nextDue({ trigger, zone }: Request & { zone?: string }, afterMs: number) {
  const { weekday, hour, minute } = trigger;
  const due = DateTime.fromMillis(afterMs, { zone: (isIos ? place.zone : zone) ?? 'system' })
    .set({ weekday: (weekday - 1 || 7) as WeekdayNumbers, hour, minute })
    .startOf('minute');
  return due.plus({ weeks: due.toMillis() > afterMs ? 0 : 1 }).toJSDate();
}

/** The app's handler has a say only while the app is in front. */
async function present(request: Request, at: Date) {
  if (permissions.notifications.status !== 'granted') return;
  const behaviour = hardware.inBackground
    ? undefined
    : await running.handler?.handleNotification({ request });
  const { shouldShowBanner = true, shouldPlaySound = true } = behaviour ?? {};
  if (!shouldShowBanner && !shouldPlaySound) return;
  const { title, body } = request.content;
  system.shown.push({ title, body, at, sound: shouldPlaySound });
  system.tray.delete(request.identifier);
  system.tray.add(request.identifier);
}

export async function deliverDue(fromMs: number, toMs: number) {
  for (const request of system.scheduled.values()) {
    const at = nextDue(request, fromMs);
    if (at.getTime() <= toMs) await present(request, at);
  }
}

/** Taps the newest one. */
export function tap() {
  const identifier = [...system.tray].at(-1);
  if (!identifier) throw new Error('No notification is showing.');
  running.lastResponse = { notification: { request: { identifier } } };
  running.events.emit('tap', running.lastResponse);
}
