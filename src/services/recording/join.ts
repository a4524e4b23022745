import {
  durationMsOf,
  readUnfinishedLayout,
  WavError,
  wavHeader,
  type WavLayout,
  writeSizes,
} from '@/audio/wav';
import { MAX_TAKE_MS, RECORDING_RATE_HZ } from '@/constants/limits';
import { findDraft, markJoining } from '@/db/drafts';
import type { Folder, OpenFile } from '@/device/files/types';
import type { ServiceDeps } from '@/services/deps';
import { withAudioFile } from '@/services/takes/audioFile';
import { appendAudio } from './append';

export interface JoinedAudio {
  filePath: string;
  durationMs: number;
}

/** A kill can leave a segment without a header. What follows is still our own audio, so it gets a new one. */
async function mendedLayout(file: OpenFile): Promise<WavLayout> {
  try {
    return await readUnfinishedLayout(file);
  } catch (error) {
    if (!(error instanceof WavError)) throw error;
    const header = wavHeader(RECORDING_RATE_HZ, 0);
    await file.write(0, header);
    const size = Math.max(file.size, header.length);
    return readUnfinishedLayout({ size, read: file.read });
  }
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
      await db.write((sql) => markJoining(sql, draftId, name, layout.sampleCount));
      layout = await withAudioFile(audio, name, 'write', async (segment) =>
        appendAudio({ file, layout }, { file: segment, layout: await mendedLayout(segment) }),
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
