import { allDrafts, type Draft, insertUnreadableFile, unclaimedFiles } from '@/db/drafts';
import { namesNoSong } from '@/rules/validation';
import type { ServiceDeps } from '@/services/deps';
import { NO_LABEL } from '@/services/takes/label';
import { explain } from '@/utils/errors';
import { formatClock, formatWhenSung } from '@/utils/format';
import { beginDraft, finishDraft, saveDraft } from './drafts';
import { formatProblem } from './header';
import { withinLimits } from './labels';
import { segmentsByTake } from './segments';

/** Leaves out each file that is in another format. It stays as it is, and is named to the singer once. */
async function readableSegments(
  { db, device, notices }: ServiceDeps,
  names: string[],
  { hasDraft }: { hasDraft: boolean },
): Promise<string[]> {
  const readable: string[] = [];
  for (const name of names) {
    const file = await device.files.audio.open(name, 'read');
    const problem = file && (await formatProblem(file, hasDraft).finally(file.close));
    if (problem) {
      await db.write((sql) => insertUnreadableFile(sql, name));
      notices.say(`The file “${name}” can’t become a take, and was left as it is. ${problem}`, 'problem');
    } else readable.push(name);
  }
  return readable;
}

async function recover(deps: ServiceDeps, id: string, names: string[], stored?: Draft): Promise<string[]> {
  try {
    const segments = await readableSegments(deps, names, { hasDraft: Boolean(stored) });
    const draft = stored ?? (await beginDraft(deps, id));
    const audio = await finishDraft(deps, draft, segments);
    if (!audio) return [];
    const label = withinLimits(draft.label ?? NO_LABEL);
    await saveDraft(deps, draft, audio, label);
    const what = `${formatClock(audio.durationMs)} from ${formatWhenSung(draft)}`;
    const where = namesNoSong(label.title) ? 'without a song' : `under “${label.title}”`;
    deps.notices.say(`Recovered an unsaved take, ${what}. It is in your archive ${where}.`, 'news');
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
  const names = await deps.device.files.audio.names();
  const segments = segmentsByTake(await deps.db.read((sql) => unclaimedFiles(sql, names)));
  const saved: string[] = [];
  for (const draft of drafts)
    saved.push(...(await recover(deps, draft.id, segments.get(draft.id) ?? [], draft)));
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
  for (const [id, segments] of strays) saved.push(...(await recover(deps, id, segments)));
  return saved;
}
