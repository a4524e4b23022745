import { resetRunningAnalyses } from '@/db/analyses';
import { openDatabase } from '@/db/database';
import { takesWithoutWaveform } from '@/db/takes';
import type { Device } from '@/device/types';
import { warnAndCarryOn } from '@/utils/errors';
import type { Billing } from './billing/billing';
import { loadLocalBilling } from './billing/localBilling';
import { loadSubscription, type Subscription } from './billing/subscription';
import type { ServiceDeps } from './deps';
import { feedbackEndpoint } from './feedback/endpoint';
import { createOutbox, type Outbox } from './feedback/outbox';
import { type Habit, loadHabit } from './habit';
import { createNotices } from './notices';
import { createRecorder, type Recorder } from './recording/recorder';
import { recoverDrafts, recoverStrayAudio } from './recording/recovery';
import { loadReminders, type Reminders } from './reminders';
import { loadStored, type StoredValue } from './storedValue';
import { createStudio, type Studio } from './studio/studio';
import { type Archive, createArchive } from './takes/archive';
import { createMarks, type Marks } from './takes/marks';
import { loadWarmUps, type WarmUps } from './warmUps';
import { createWipe, type Wipe } from './wipe';

interface Services {
  archive: Archive;
  marks: Marks;
  recorder: Recorder;
  studio: Studio;
  habit: Habit;
  subscription: Subscription;
  reminders: Reminders;
  warmUps: WarmUps;
  outbox: Outbox;
  onboarded: StoredValue<boolean>;
  wipe: Wipe;
  /** The follow-up to a new take. Never rejects. */
  afterSave(takeId: string): Promise<void>;
}

export interface Journal extends ServiceDeps, Services {
  /** The launch work that no screen waits for. Never rejects. */
  settled: Promise<void>;
}

export interface JournalOptions {
  feedbackUrl?: string;
  billing?: Billing;
}

async function loadServices(deps: ServiceDeps, { feedbackUrl, billing }: JournalOptions): Promise<Services> {
  const { device } = deps;
  const [habit, reminders, warmUps, onboarded, subscription] = await Promise.all([
    loadHabit(deps),
    loadReminders(device),
    loadWarmUps(device.keyValue),
    loadStored(device.keyValue, 'onboarded'),
    loadSubscription(device, billing ?? (await loadLocalBilling(device.keyValue))),
  ]);
  const archive = createArchive(deps, habit);

  async function afterSave(takeId: string): Promise<void> {
    await habit.catchUp().catch(warnAndCarryOn('updating practice days'));
    await onboarded.update(() => true).catch(warnAndCarryOn('ending onboarding'));
    archive.ensureWaveform(takeId).catch(warnAndCarryOn('measuring a waveform'));
  }

  return {
    archive,
    habit,
    reminders,
    warmUps,
    onboarded,
    subscription,
    afterSave,
    marks: createMarks(deps),
    recorder: createRecorder(deps, afterSave),
    studio: createStudio(deps, subscription),
    outbox: createOutbox(deps, feedbackEndpoint(feedbackUrl)),
    wipe: createWipe(deps, [reminders, habit, warmUps, onboarded]),
  };
}

async function clearScratch({ files: { scratch } }: Device): Promise<void> {
  for (const name of await scratch.names()) await scratch.remove(name);
}

/** Puts right what a kill left undone, before anything new can be recorded or analyzed. */
async function repair(deps: ServiceDeps, { wipe, afterSave }: Services): Promise<void> {
  await wipe.finish().catch(warnAndCarryOn('finishing deletions'));
  await deps.db.write(resetRunningAnalyses).catch(warnAndCarryOn('resetting unfinished analyses'));
  for (const takeId of await recoverDrafts(deps)) await afterSave(takeId);
  await clearScratch(deps.device).catch(warnAndCarryOn('clearing scratch files'));
}

async function settle(deps: ServiceDeps, services: Services): Promise<void> {
  // Not awaited: a store may be slow to answer.
  services.subscription.check().catch(warnAndCarryOn('checking the subscription'));
  // Before anything is awaited, so that Delete all can't overtake the recovery.
  await services.wipe
    .holdOff(async () => {
      await services.habit.catchUp().catch(warnAndCarryOn('updating practice days'));
      for (const takeId of await recoverStrayAudio(deps)) await services.afterSave(takeId);
    })
    .catch(warnAndCarryOn('recovering stray audio'));
  await services.reminders.renew().catch(deps.notices.report);
  await services.archive.storeNewSizes().catch(warnAndCarryOn('measuring audio files'));
  for (const takeId of await deps.db.read(takesWithoutWaveform))
    await services.archive.ensureWaveform(takeId).catch(warnAndCarryOn('measuring a waveform'));
  await services.outbox.flush();
}

function watchDevice(
  { device: { system, network, scheduler }, notices }: ServiceDeps,
  { subscription, outbox, recorder, reminders }: Services,
): void {
  const renewReminder = (): void => void reminders.renew().catch(notices.report);
  system.onForeground(renewReminder);
  scheduler.onPermissionChange?.(renewReminder);
  system.onForeground(() => {
    subscription.check().catch(warnAndCarryOn('checking the subscription'));
    void outbox.flush();
  });
  network.onReconnect(() => {
    subscription.check().catch(warnAndCarryOn('checking the subscription'));
    void outbox.flushNow();
  });
  recorder.state.subscribe(({ phase }, before) => {
    if (phase !== before.phase) scheduler.setQuiet(phase !== 'idle');
  });
}

/** Opens the stored journal and starts its services. It changes nothing if the database can't be opened. */
export async function openJournal(device: Device, options: JournalOptions = {}): Promise<Journal> {
  const deps = { db: await openDatabase(await device.openSql()), device, notices: createNotices() };
  const services = await loadServices(deps, options);
  await repair(deps, services);
  watchDevice(deps, services);
  return {
    ...deps,
    ...services,
    settled: settle(deps, services).catch(warnAndCarryOn('finishing the launch')),
  };
}
