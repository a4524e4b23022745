/** What a launch does once the services exist. */
import { resetRunningAnalyses } from '@/db/analyses';
import { takesWithoutWaveform } from '@/db/takes';
import type { Device } from '@/device/types';
import { warnAndCarryOn } from '@/utils/errors';
import type { Subscription } from './billing/subscription';
import type { ServiceDeps } from './deps';
import { recoverDrafts, recoverStrayAudio } from './recording/recovery';
import type { Services } from './types';

const checkSubscription = (subscription: Subscription): void =>
  void subscription.check().catch(warnAndCarryOn('checking the subscription'));

async function clearScratch({ files: { scratch } }: Device): Promise<void> {
  for (const name of await scratch.names()) await scratch.remove(name);
}

/** Puts right what a kill left undone, before anything new can be recorded or analyzed. */
export async function repair(deps: ServiceDeps, { wipe, afterSave }: Services): Promise<void> {
  await wipe.finish().catch(warnAndCarryOn('finishing deletions'));
  await deps.db.write(resetRunningAnalyses).catch(warnAndCarryOn('resetting unfinished analyses'));
  for (const takeId of await recoverDrafts(deps)) await afterSave(takeId);
  await clearScratch(deps.device).catch(warnAndCarryOn('clearing scratch files'));
}

/** Stores what follows from the saved takes: practice days, milestones and the end of onboarding. */
export async function catchUpWithTakes({
  habit,
  onboarded,
}: Pick<Services, 'habit' | 'onboarded'>): Promise<void> {
  await habit.catchUp();
  if (habit.state.getState().practiceDays.length > 0) await onboarded.update(() => true);
}

/** The rest, which no screen waits for. */
export async function settle(deps: ServiceDeps, services: Services): Promise<void> {
  const { subscription, wipe, afterSave, reminders, archive, outbox } = services;

  async function recover(): Promise<void> {
    await catchUpWithTakes(services).catch(warnAndCarryOn('updating practice days'));
    for (const takeId of await recoverStrayAudio(deps)) await afterSave(takeId);
  }

  // Not awaited: a store may be slow to answer.
  checkSubscription(subscription);
  // Before anything is awaited, so that Delete all can't overtake the recovery.
  await wipe.holdOff(recover).catch(warnAndCarryOn('recovering stray audio'));
  await reminders.renew().catch(deps.notices.report);
  await archive.storeNewSizes().catch(warnAndCarryOn('measuring audio files'));
  for (const takeId of await deps.db.read(takesWithoutWaveform))
    await archive.ensureWaveform(takeId).catch(warnAndCarryOn('measuring a waveform'));
  await outbox.flush();
}

export function watchDevice(
  { device: { system, network, scheduler }, notices }: ServiceDeps,
  { subscription, outbox, recorder, reminders }: Services,
): void {
  const renewReminder = (): void => void reminders.renew().catch(notices.report);
  system.onForeground(renewReminder);
  scheduler.onPermissionChange?.(renewReminder);
  system.onForeground(() => {
    checkSubscription(subscription);
    void outbox.flush();
  });
  network.onReconnect(() => {
    checkSubscription(subscription);
    void outbox.flushNow();
  });
  recorder.state.subscribe(({ phase }, before) => {
    if (phase !== before.phase) scheduler.setQuiet(phase !== 'idle');
  });
}
