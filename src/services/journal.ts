import { openDatabase } from '@/db/database';
import type { Device } from '@/device/types';
import { warnAndCarryOn } from '@/utils/errors';
import type { Billing } from './billing/billing';
import { loadLocalBilling } from './billing/localBilling';
import { loadSubscription } from './billing/subscription';
import type { ServiceDeps } from './deps';
import { feedbackEndpoint } from './feedback/endpoint';
import { createOutbox } from './feedback/outbox';
import { loadHabit } from './habit';
import { createNotices } from './notices';
import { createRecorder } from './recording/recorder';
import { loadReminders } from './reminders';
import { catchUpWithTakes, repair, settle, watchDevice } from './startup';
import { loadStored } from './storedValue';
import { createStudio } from './studio/studio';
import { createArchive } from './takes/archive';
import { createMarks } from './takes/marks';
import type { Services } from './types';
import { loadWarmUps } from './warmUps';
import { createWipe } from './wipe';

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
    await catchUpWithTakes({ habit, onboarded }).catch(warnAndCarryOn('updating practice days'));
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
