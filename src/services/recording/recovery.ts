import { allDrafts, type Draft, unclaimedFiles } from '@/db/drafts';
import type { Base } from '@/services/base';
import { NO_LABEL } from '@/services/takes/label';
import { messageOf } from '@/utils/errors';
import { formatClock, formatWhenSung } from '@/utils/format';
import { beginDraft, finishDraft, saveDraft } from './drafts';
import { segmentsByTake } from './segments';

async function recover(base: Base, draft: Draft, segments: string[]): Promise<string[]> {
  try {
    const audio = await finishDraft(base, draft, segments);
    if (!audio) return [];
    await saveDraft(base, draft, audio, NO_LABEL);
    const what = `${formatClock(audio.durationMs)} from ${formatWhenSung(draft)}`;
    base.notices.say(`Recovered an unsaved take, ${what}. It is in your archive without a song.`, 'news');
    return [draft.id];
  } catch (error) {
    const cause = messageOf(error);
    base.notices.say(`An unsaved take is safe, but must wait for the next launch. ${cause}`, 'problem');
    return [];
  }
}

/** Saves what a kill left unsaved, and returns the new takes' ids. Runs before anything is recorded. */
export async function recoverDrafts(base: Base): Promise<string[]> {
  const drafts = await base.db.read(allDrafts);
  if (drafts.length === 0) return [];
  const segments = segmentsByTake(await base.device.files.audio.names());
  const saved: string[] = [];
  for (const draft of drafts) saved.push(...(await recover(base, draft, segments.get(draft.id) ?? [])));
  return saved;
}

/** Saves audio that no row names. It may run beside the recorder, whose files always have a draft first. */
export async function recoverStrayAudio(base: Base): Promise<string[]> {
  const names = await base.device.files.audio.names();
  const strays = await base.db.read(async (sql) => {
    const byTake = segmentsByTake(await unclaimedFiles(sql, names));
    for (const { id } of await allDrafts(sql)) byTake.delete(id);
    return byTake;
  });
  const saved: string[] = [];
  for (const [id, segments] of strays)
    saved.push(...(await recover(base, await beginDraft(base, id), segments)));
  return saved;
}
