import type { Take } from '@/db/takes';
import type { Folder } from '@/device/files/types';
import { withAudioFile, withTakeAudio } from '@/services/takes/audioFile';
import { formatFineClock } from '@/utils/format';
import { analyzeAudio, type AnalyzeOptions } from './analyzeAudio';
import { type AnalysisColumns, analysisColumns } from './savedAnalysis';
import { packTraces } from './traceCodec';

/** A file that lacks less than this has lost no note. */
const NEGLIGIBLE_MS = 100;

async function refuseCutFile(folder: Folder, { filePath, durationMs }: Take): Promise<void> {
  const fileMs = await withTakeAudio(folder, filePath, (audio) => audio.durationMs);
  if (durationMs - fileMs < NEGLIGIBLE_MS) return;
  throw new Error(
    `The audio file is damaged. It holds only ${formatFineClock(fileMs)} of ${formatFineClock(durationMs)}.`,
  );
}

/** A take's analysis, ready to be stored. Null means that there was no clear singing. */
export async function analyzeTake(
  folder: Folder,
  take: Take,
  options: AnalyzeOptions,
): Promise<{ columns: AnalysisColumns; blocks: string[] } | null> {
  await refuseCutFile(folder, take);
  const result = await withAudioFile(folder, take.filePath, 'read', (file) => analyzeAudio(file, options));
  return result && { columns: analysisColumns(result), blocks: await packTraces(result.traces) };
}
