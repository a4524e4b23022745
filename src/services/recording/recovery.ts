import { allDrafts, type Draft, unclaimedFiles } from '@/db/drafts';
import type { ServiceDeps } from '@/services/deps';
import { NO_LABEL } from '@/services/takes/label';
import { explain } from '@/utils/errors';
import { formatClock, formatWhenSung } from '@/utils/format';
import { beginDraft, finishDraft, saveDraft } from './drafts';
import { segmentsByTake } from './segments';

async function recover(deps: ServiceDeps, draft: Draft, segments: string[]): Promise<string[]> {
  try {
    const audio = await finishDraft(deps, draft, segments);
    if (!audio) return [];
    await saveDraft(deps, draft, audio, NO_LABEL);
    const what = `${formatClock(audio.durationMs)} from ${formatWhenSung(draft)}`;
    deps.notices.say(`Recovered an unsaved take, ${what}. It is in your archive without a song.`, 'news');
    return [draft.id];
  } catch (error) {
    const cause = explain(error);
    deps.notices.say(`An unsaved take is safe, but must wait for the next launch. ${cause}`, 'problem');
    return [];
  }
}

/** Saves what a kill left unsaved, and returns the new takes' ids. Runs before anything is recorded. */
export async function recoverDrafts(deps: ServiceDeps): Promise<string[]> {
  const drafts = await deps.db.read(allDrafts);
  if (drafts.length === 0) return [];
  const segments = segmentsByTake(await deps.device.files.audio.names());
  const saved: string[] = [];
  for (const draft of drafts) saved.push(...(await recover(deps, draft, segments.get(draft.id) ?? [])));
  return saved;
}

/** Saves audio that no row names. It may run beside the recorder, whose files always have a draft first. */
export async function recoverStrayAudio(deps: ServiceDeps): Promise<string[]> {
  const names = await deps.device.files.audio.names();
  const strays = await deps.db.read(async (sql) => {
    const byTake = segmentsByTake(await unclaimedFiles(sql, names));
    for (const { id } of await allDrafts(sql)) byTake.delete(id);
    return byTake;
  });
  const saved: string[] = [];
  for (const [id, segments] of strays)
    saved.push(...(await recover(deps, await beginDraft(deps, id), segments)));
  return saved;
}
