/**
 * The phone that tests/native runs on. It is reset before each test, with jest's fake timers on. In a test
 * that renders, wrap the async calls in `act`.
 */
import { setImmediate as settle } from 'node:timers/promises';

import { enterPlaybackMode } from '@/device/audioSession';

import {
  currentInput,
  hardware,
  isSuspended,
  moveAudio,
  type Route,
  session,
  type Signal,
} from './audio/hardware';
import { AudioPlayer } from './audio/player';
import { decode } from './audio/wavFile';
import { createFile, deleteFile, disk, namesIn } from './disk';
import { handles } from './fileSystem';
import { keyValue } from './keyValue';
import { connectivity, setOnline } from './netInfo';
import { deliverDue, nextDue, system, tap } from './notifications';
import { permissions, type Status, type Subject } from './permissions';
import { app, die, isIos, resetLastingState } from './process';
import { idle, screenLock } from './screenLock';
import { dump, load, rows, stored } from './sqlite';
import { counts, running, screenReader } from './system';
import { place } from './timeZone';

const STEP_MS = 100;
const PATIENCE_MS = 60_000;

const { sin, PI } = Math;

export const tone =
  (hz: number, amplitude = 0.25): Signal =>
  (seconds) =>
    amplitude * sin(2 * PI * hz * seconds);

/** About −83 dBFS. A live microphone never gives exact zeros; Android's does during a call. */
const quietRoom = tone(50, 0.0001);

const components = () => [...session.components];

/** Lets a killed launch's code run out, so that the next launch starts clean. */
async function bury() {
  // The device layer's only variable. The call itself goes nowhere, as the process is dead.
  void enterPlaybackMode();
  await settle();
  // Clearing the timers also turns the clock back to where the test began.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  die();
  hardware.inBackground = screenLock.locked = false;
  app.dying = false;
}

/** Runs everything that needs no time to pass. */
async function flush() {
  await settle();
  if (app.dying) await bury();
}

async function sing(ms: number, signal: Signal = tone(220)) {
  await flush();
  for (let fromMs = 0; fromMs < ms; fromMs += STEP_MS) {
    const toMs = Math.min(ms, fromMs + STEP_MS);
    const before = Date.now();
    for (const component of components()) component.advance(signal, fromMs, toMs);
    await flush();
    if (isSuspended()) jest.setSystemTime(before + toMs - fromMs);
    else jest.advanceTimersByTime(toMs - fromMs);
    await deliverDue(before, Date.now());
    await flush();
    if (idle(toMs - fromMs)) await lock();
  }
}

const wait = (ms: number) => sing(ms, quietRoom);

async function jumpTo(when: Date | string | number) {
  const before = Date.now();
  jest.setSystemTime(new Date(when));
  await deliverDue(before, Date.now());
  await flush();
}

async function moveApp(toBackground: boolean) {
  screenLock.locked &&= toBackground;
  screenLock.idleMs = 0;
  if (hardware.inBackground === toBackground) return flush();
  hardware.inBackground = toBackground;
  if (isIos && toBackground) running.events.emit('change', 'inactive');
  moveAudio(toBackground);
  running.events.emit('change', toBackground ? 'background' : 'active');
  await flush();
}

function lock() {
  screenLock.locked = true;
  return moveApp(true);
}

function folder(path: string) {
  const read = (name: string) => {
    const file = disk.files.get(`${path}/${name}`);
    if (!file) throw new Error(`No file ${name} in ${path}`);
    return file.bytes;
  };
  return {
    names: () => namesIn(path).sort(),
    /** The file's own bytes, not a copy. */
    read,
    /** What a player would hear, going by the header: `{ rateHz, samples }`, or null. */
    decode: (name: string) => decode(read(name)),
    write(name: string, bytes: Uint8Array) {
      disk.folders.add(path);
      createFile(`${path}/${name}`).write(0, bytes);
    },
    remove: (name: string) => deleteFile(`${path}/${name}`),
  };
}

export const phone = {
  /** Time passes, in steps of 100 ms, while the microphone hears `signal` from its time 0. */
  sing,
  /** Time passes in a quiet room. Players advance and reminders fall due. */
  wait,
  flush,
  /** Sets the clock, running no timers. Reminders on the way are delivered. */
  jumpTo,
  /** Lands in an IANA time zone at `when`, with the app's process still alive. */
  flyTo(zone: string, when: string) {
    place.zone = zone;
    return jumpTo(when);
  },

  /** Lets time pass until `work` settles. Resolves to undefined if the app is killed first. */
  async until<T>(work: Promise<T>): Promise<T | undefined> {
    const { launch } = app;
    let settled = false;
    const done = () => (settled = true);
    work.then(done, done);
    await flush();
    for (let waitedMs = 0; !settled && app.launch === launch; waitedMs += STEP_MS) {
      if (waitedMs >= PATIENCE_MS) throw new Error('The promise did not settle.');
      await wait(STEP_MS);
    }
    return settled ? work : undefined;
  },

  /** Ends the process: recorders, players, handles, listeners, timers and an open transaction are gone. */
  async kill() {
    die();
    await bury();
  },
  /** Strikes just before the `step`th change to files, database or key-value state from now, counting from 1. */
  faultAtStep(step: number, by: 'kill' | 'failure') {
    app.fault = { step: app.steps.length + step, by };
  },
  /** Calls off a fault. True if it had not yet struck. */
  cancelFault() {
    const pending = app.fault !== null;
    app.fault = null;
    return pending;
  },
  /** Every change to storage so far, apart from the recorder's writing of audio. */
  storageSteps: () => [...app.steps],

  background: () => moveApp(true),
  /** Also unlocks the screen. */
  foreground: () => moveApp(false),

  /** Off at first. A lock sends the app to the background. */
  setAutoLock: (afterMs: number) => void Object.assign(screenLock, { afterMs, idleMs: 0 }),
  touch: () => void (screenLock.idleMs = 0),
  lock,
  isLocked: () => screenLock.locked,

  /** A call that leaves the app in front. An Android stream then gets exact zeros, or nothing. */
  async startCall(androidGets: 'zeros' | 'nothing' = 'zeros') {
    hardware.call = androidGets;
    for (const component of components()) component.pauseForSystem?.();
    await flush();
  },
  async endCall() {
    hardware.call = null;
    for (const component of components()) component.resumeAfterSystemPause?.();
    await flush();
  },
  /** Connects a headset, or with 'builtIn' takes it away. */
  async setRoute(route: Route) {
    if (hardware.route !== 'builtIn') for (const component of components()) component.onHeadsetRemoved?.();
    hardware.route = route;
    await flush();
  },
  /** iOS only. */
  async resetMediaServices() {
    for (const component of components()) component.onMediaServicesReset?.();
    await flush();
  },
  /** Android only. */
  destroyActivity: () => void (hardware.noActivity = true),
  stallMicrophone: (stalled = true) => void (hardware.stalled = stalled),
  /** The rate that later segments really get. Null gives the one asked for. */
  setSampleRate: (rateHz: number | null) => void (hardware.rateHz = rateHz),

  /** All start 'undetermined', with a user who will allow them when asked. */
  setPermission(subject: Subject, status: Status, answerWhenAsked: Status = 'granted') {
    permissions[subject] = { status, answer: answerWhenAsked };
  },
  prompts: () => [...permissions.prompts],

  /** Writing uses it up, and deleting gives it back. */
  setFreeBytes: (bytes: number) => void (disk.freeBytes = bytes),
  /** As an iOS update does. Every address from before leads nowhere. */
  moveDocuments: () => void disk.container++,
  audio: folder('Documents/ExpoAudio'),
  scratch: folder('Caches/scratch'),
  openHandles: () => handles.open.size,

  async setOnline(online: boolean) {
    setOnline(online);
    await flush();
  },
  reachabilityProbes: () => connectivity.probes,

  /** On iOS 'default', which the switch silences, until the app sets a mode. Android goes by its microphone. */
  audioMode() {
    if (!isIos) return phone.isCapturing() ? 'recording' : 'playback';
    if (session.mode.allowsRecording) return 'recording';
    return session.mode.interruptionMode === 'mixWithOthers' ? 'default' : 'playback';
  },
  isOnSpeakerphone: () => hardware.speakerphone,
  isCapturing: () => components().some(({ capturing }) => capturing),
  input: () => currentInput().uid,
  /** Every player that has not been released, oldest first. */
  players: () =>
    components()
      .filter((component) => component instanceof AudioPlayer)
      .map(({ uri, audible, positionMs, audio }) => {
        const at = Math.round((positionMs * (audio?.rateHz ?? 0)) / 1000);
        return {
          name: uri.slice(uri.lastIndexOf('/') + 1),
          sounding: audible,
          positionMs,
          rateHz: audio?.rateHz,
          /** The next `count` samples that it would play. */
          samples: (count: number) => audio?.samples.slice(at, at + count) ?? new Int16Array(),
        };
      }),
  sounding: () => phone.players().filter(({ sounding }) => sounding),

  isAwake: () => running.wakeLocks.size > 0,
  haptics: () => counts.haptics,
  vibrations: () => counts.vibrations,
  /** All that a screen reader was told to say. */
  announcements: () => [...screenReader.said],

  notifications: {
    /** Soonest first. */
    scheduled: () =>
      [...system.scheduled.values()]
        .map((request) => ({
          id: request.identifier,
          exact: request.exact,
          due: nextDue(request, Date.now()),
        }))
        .sort((a, b) => a.due.getTime() - b.due.getTime()),
    shown: () => [...system.shown],
    /** The ids of those that are still up. */
    tray: () => [...system.tray],
    /** Android only: the app keeps its permission. */
    turnOffChannels: () => void (system.channelsOff = true),
    /** Sets the clock to the next reminder. */
    fireNext: () => jumpTo(phone.notifications.scheduled()[0].due),
    /** For a cold start: kill, tap, then launch. */
    async tap() {
      tap();
      await moveApp(false);
    },
  },

  database: {
    /** Not while a transaction is open. */
    dump,
    /** Before the database is opened, or after a kill. */
    load,
    /** Runs a statement on the app's connection, and returns each row's values. */
    rows,
    failToOpen: (message: string | null) => void (stored.openError = message),
  },

  keyValue: {
    dump: () => Object.fromEntries(keyValue.items),
    load: (items: Record<string, string>) => void (keyValue.items = new Map(Object.entries(items))),
  },

  /** A phone with the app just installed. */
  async reset() {
    await phone.kill();
    resetLastingState();
  },
};
