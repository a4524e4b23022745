import { durationMsOf, readUnfinishedLayout, writeSizes } from '@/audio/wav';
import { MAX_TAKE_MS } from '@/constants/limits';
import { findDraft, setJoining } from '@/db/drafts';
import type { Folder } from '@/device/files/types';
import type { ServiceDeps } from '@/services/deps';
import { withAudioFile } from '@/services/takes/audioFile';
import { appendAudio } from './append';
import { mendedLayout } from './header';

export interface JoinedAudio {
  filePath: string;
  durationMs: number;
}

/** The length of a segment's audio. One that never started has no file, and gives 0. */
export async function measureSegment(folder: Folder, name: string): Promise<number> {
  const file = await folder.open(name, 'read');
  return file ? durationMsOf(await readUnfinishedLayout(file).finally(file.close)) : 0;
}

async function present(folder: Folder, names: string[]): Promise<string[]> {
  const found: string[] = [];
  for (const name of names) {
    const file = await folder.open(name, 'read');
    if (file) found.push(name);
    await file?.close();
  }
  return found;
}

/**
 * Joins a draft's segments into the first and finishes its header. Null when none exists.
 * It can be cut off at any point and run again: nothing is lost or doubled.
 */
export async function joinSegments(
  { db, device }: ServiceDeps,
  draftId: string,
  segments: string[],
): Promise<JoinedAudio | null> {
  const { audio } = device.files;
  const [filePath, ...later] = await present(audio, segments);
  if (!filePath) return null;
  const draft = later.length ? await db.read((sql) => findDraft(sql, draftId)) : undefined;

  return withAudioFile(audio, filePath, 'write', async (file) => {
    let layout = await mendedLayout(file);
    for (const name of later) {
      if (draft?.joiningName === name) layout.sampleCount = draft.joiningAt!;
      await db.write((sql) => setJoining(sql, draftId, name, layout.sampleCount));
      layout = await withAudioFile(audio, name, 'write', async (segment) =>
        appendAudio({ file, layout }, { name, file: segment, layout: await mendedLayout(segment) }),
      );
      await writeSizes(file, layout);
      await audio.remove(name);
    }
    // The recorder stops a moment after the limit.
    layout.sampleCount = Math.min(layout.sampleCount, (layout.rateHz * MAX_TAKE_MS) / 1000);
    await writeSizes(file, layout);
    return { filePath, durationMs: durationMsOf(layout) };
  });
}
